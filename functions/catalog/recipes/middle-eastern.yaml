cuisine: middle_eastern
recipes:
  - id: chicken-shawarma
    title: Chicken shawarma
    illustration: stuffed_flatbread
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: fridge
    sideIds: [warm-pita, basmati-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        chicken_thigh: 700,
        red_onion: 220,
        tahini: 30,
        lemon_juice: 48,
        garlic: 12,
        cumin: 5,
        coriander: 4,
        allspice: 2,
        olive_oil: 8,
        water: 40,
        salt: 4.5,
      }
    steps:
      - Toss the chicken and onion wedges with the oil, crushed garlic, spices, salt and half the lemon juice.
      - Roast at 220°C (425°F) for 25 minutes, until the edges are dark, and slice thinly.
      - Whisk the tahini with the water and remaining lemon juice and drizzle over.

  - id: shish-tawook
    title: Shish tawook
    illustration: oden
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: fridge
    sideIds: [bulgur-pilaf, basmati-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        chicken_breast: 720,
        green_pepper: 240,
        tomato_paste: 30,
        lemon_juice: 48,
        garlic: 15,
        paprika: 5,
        olive_oil: 24,
        salt: 4.5,
      }
    steps:
      - Mix the tomato paste, lemon juice, crushed garlic, paprika, oil and salt and marinate the cubed chicken for 20 minutes.
      - Thread onto skewers between squares of pepper.
      - Grill on high for 11 minutes, turning, until charred and cooked through.

  - id: beef-kofta-with-grilled-tomatoes
    title: Beef kofta with grilled tomatoes
    illustration: meat_on_bone
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [bulgur-pilaf, basmati-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        ground_beef: 660,
        tomato: 480,
        onion: 110,
        parsley: 30,
        allspice: 3,
        cinnamon: 1,
        sumac: 3,
        salt: 4.5,
      }
    steps:
      - Grate the onion, squeeze it dry and knead with the beef, chopped parsley, allspice, cinnamon and salt for 2 minutes, until sticky.
      - Mold into 12 long ovals.
      - Broil with the halved tomatoes for 10 minutes, turning once, until cooked through. Dust with the sumac.

  - id: mujaddara
    title: Mujaddara
    illustration: onion
    slots: [lunch, dinner]
    minutes: 50
    servings: 4
    storage: fridge
    sideIds: [cucumber-raita, chopped-cucumber-and-tomato-salad]
    ingredients:
      { lentils: 260, basmati_rice: 120, onion: 440, cumin: 5, olive_oil: 32, water: 1000, salt: 5 }
    steps:
      - Simmer the lentils in the water for 15 minutes.
      - Meanwhile, fry the sliced onions in the oil for 25 minutes, until mahogany.
      - Add the rice, cumin, salt and half the onions to the lentils, cover and cook on low for 16 minutes.
      - Rest for 5 minutes and top with the remaining onions.

  - id: baked-falafel-with-tahini
    title: Baked falafel with tahini
    illustration: falafel
    slots: [lunch, dinner]
    minutes: 510
    servings: 4
    storage: freezer
    sideIds: [warm-pita, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        dry_chickpeas: 300,
        onion: 110,
        parsley: 45,
        garlic: 12,
        cumin: 6,
        baking_powder: 4,
        tahini: 36,
        lemon_juice: 36,
        olive_oil: 16,
        water: 50,
        salt: 4.5,
      }
    steps:
      - Soak the chickpeas for at least 8 hours and drain; do not cook them.
      - Pulse with the onion, parsley, garlic, cumin, baking powder and salt to the texture of couscous.
      - Shape 20 patties, brush with the oil and bake at 210°C (410°F) for 24 minutes, turning once.
      - Serve with the tahini whisked with the lemon juice and water.

  - id: red-lentil-soup-with-lemon
    title: Red lentil soup with lemon
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: freezer
    sideIds: [warm-pita, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        red_lentils: 320,
        onion: 110,
        carrot: 120,
        cumin: 5,
        turmeric: 2,
        lemon_juice: 48,
        olive_oil: 22,
        water: 1500,
        salt: 5,
      }
    steps:
      - Soften the chopped onion and carrots in the oil for 5 minutes and add the spices.
      - Add the rinsed lentils, water and salt and simmer for 20 minutes, until they fall apart.
      - Blend smooth and stir in the lemon juice.

  - id: baked-fish-with-tahini
    title: Baked fish with tahini
    illustration: fish
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [basmati-rice, bulgur-pilaf, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        cod: 740,
        tahini: 60,
        onion: 220,
        lemon_juice: 60,
        cumin: 3,
        parsley: 12,
        olive_oil: 8,
        water: 120,
        salt: 4,
      }
    steps:
      - Brown the sliced onions in the oil for 10 minutes.
      - Whisk the tahini, lemon juice and water until pourable.
      - Season the fish with the cumin and salt, cover with the onions and sauce and bake at 200°C (400°F) for 14 minutes, until bubbling. Add the parsley.

  - id: sumac-salmon-with-green-beans
    title: Sumac salmon with green beans
    illustration: fish
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [bulgur-pilaf, basmati-rice]
    ingredients:
      {
        salmon: 560,
        green_beans: 450,
        pomegranate: 85,
        sumac: 6,
        lemon_juice: 24,
        olive_oil: 8,
        salt: 3.5,
      }
    steps:
      - Roast the beans with the oil and half the salt at 210°C (410°F) for 8 minutes.
      - Coat the salmon with the sumac and remaining salt and roast beside them for 11 minutes, until it flakes.
      - Finish with the lemon juice and pomegranate seeds.

  - id: lamb-and-okra-stew
    title: Lamb and okra stew
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 85
    servings: 4
    storage: freezer
    sideIds: [basmati-rice, bulgur-pilaf]
    ingredients:
      {
        lamb: 640,
        okra: 450,
        canned_tomato: 400,
        garlic: 18,
        coriander: 5,
        lemon_juice: 24,
        olive_oil: 14,
        water: 500,
        salt: 4.5,
      }
    steps:
      - Brown the lamb in the oil for 7 minutes and add the sliced garlic and coriander for 1.
      - Add the tomatoes, water and salt, cover and simmer for 50 minutes.
      - Lay the whole okra on top and cook for 20 minutes without stirring, so that it stays intact. Add the lemon juice.

  - id: chicken-kabsa
    title: Chicken kabsa
    illustration: curry_rice
    slots: [lunch, dinner]
    minutes: 55
    servings: 4
    sideIds: [chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        chicken_breast: 620,
        basmati_rice: 240,
        tomato: 240,
        onion: 110,
        carrot: 120,
        raisins: 24,
        cardamom: 2,
        cinnamon: 2,
        allspice: 2,
        oil: 24,
        water: 560,
        salt: 5,
      }
    steps:
      - Brown the chopped onion and large pieces of chicken in the oil for 8 minutes.
      - Add the spices, grated tomatoes, water and salt and simmer for 10 minutes.
      - Stir in the rinsed rice, grated carrots and raisins, cover and cook on low for 16 minutes. Rest for 10.

  - id: eggplant-and-chickpea-maghmour
    title: Eggplant and chickpea maghmour
    illustration: eggplant
    slots: [lunch, dinner]
    minutes: 45
    servings: 4
    storage: fridge
    sideIds: [warm-pita, basmati-rice, cucumber-raita]
    ingredients:
      {
        eggplant: 600,
        chickpeas: 750,
        canned_tomato: 400,
        mint: 10,
        paprika: 4,
        cinnamon: 1,
        olive_oil: 26,
        water: 150,
        salt: 4,
      }
    steps:
      - Roast the cubed eggplant with most of the oil at 220°C (425°F) for 22 minutes, until browned.
      - Warm the spices in the remaining oil, add the tomatoes, drained chickpeas, water and salt and simmer for 8 minutes.
      - Fold in the eggplant and mint and cook for 8 minutes. Serve warm or cool.

  - id: fattoush-with-chicken
    title: Fattoush with chicken
    illustration: green_salad
    slots: [lunch]
    minutes: 25
    servings: 2
    ingredients:
      {
        chicken_breast: 300,
        whole_wheat_pita: 96,
        lettuce: 160,
        tomato: 200,
        cucumber: 150,
        mint: 8,
        sumac: 4,
        lemon_juice: 24,
        olive_oil: 16,
        salt: 2,
      }
    steps:
      - Sear the salted chicken in a little of the oil for 6 minutes a side, until cooked through, and slice.
      - Split the pita, toast it for 4 minutes, until brittle, and break it up.
      - Toss everything with the chopped vegetables, mint, sumac, lemon juice and remaining oil at the last moment.

  - id: lentil-tabbouleh
    title: Lentil tabbouleh
    illustration: herb
    slots: [lunch]
    minutes: 30
    servings: 2
    storage: fridge
    ingredients:
      {
        lentils: 130,
        bulgur: 40,
        parsley: 60,
        mint: 15,
        tomato: 240,
        lemon_juice: 40,
        olive_oil: 16,
        water: 600,
        salt: 2,
      }
    steps:
      - Simmer the lentils in the water for 20 minutes, until tender but firm, adding the bulgur for the last 8. Drain and cool.
      - Slice the herbs finely with a sharp knife and dice the tomatoes.
      - Toss everything with the lemon juice, oil and salt.

  - id: tofu-shawarma-with-cauliflower
    title: Tofu shawarma with cauliflower
    illustration: stuffed_flatbread
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: fridge
    sideIds: [warm-pita, basmati-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        tofu: 720,
        cauliflower: 440,
        lemon_juice: 48,
        cumin: 5,
        coriander: 4,
        turmeric: 2,
        allspice: 2,
        olive_oil: 12,
        salt: 4.5,
      }
    steps:
      - Shave the tofu into thin, ragged strips and cut the cauliflower small.
      - Toss with the oil, spices, salt and half the lemon juice.
      - Roast at 220°C (425°F) for 25 minutes, turning once, until crisp at the edges, and add the remaining lemon.

  - id: peppers-stuffed-with-spiced-soy-mince
    title: Peppers stuffed with spiced soy mince
    illustration: bell_pepper
    slots: [lunch, dinner]
    minutes: 60
    servings: 4
    storage: freezer
    sideIds: [cucumber-raita, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        red_pepper: 720,
        soy_mince: 190,
        white_rice: 90,
        canned_tomato: 400,
        parsley: 20,
        allspice: 3,
        olive_oil: 26,
        water: 600,
        salt: 5,
      }
    steps:
      - Simmer the mince and rice with the water, allspice, oil and salt for 12 minutes, until the water is absorbed.
      - Stir in the parsley and half the tomatoes and spoon into the hollowed peppers.
      - Stand them in the remaining tomatoes, cover and bake at 200°C (400°F) for 35 minutes, until soft.

  - id: persian-herb-and-bean-stew
    title: Persian herb and bean stew
    illustration: herb
    slots: [lunch, dinner]
    minutes: 110
    servings: 4
    storage: freezer
    sideIds: [basmati-rice]
    ingredients:
      {
        stewing_beef: 600,
        kidney_beans: 260,
        parsley: 120,
        cilantro: 100,
        spinach: 150,
        onion: 110,
        turmeric: 3,
        lime_juice: 45,
        oil: 22,
        water: 800,
        salt: 4.5,
      }
    steps:
      - Brown the beef and chopped onion with the turmeric in half the oil for 8 minutes, add the water and simmer.
      - Fry the finely chopped herbs and spinach in the remaining oil for 12 minutes, until very dark, and add them.
      - Cover and cook for 70 minutes, then add the drained beans, lime juice and salt for 15 more.

  - id: shakshuka
    title: Shakshuka
    illustration: shallow_pan_of_food
    slots: [breakfast, lunch]
    minutes: 25
    servings: 2
    sideIds: [warm-pita, sourdough-toast]
    ingredients:
      {
        egg: 250,
        canned_tomato: 400,
        red_pepper: 120,
        onion: 55,
        cumin: 2,
        paprika: 3,
        olive_oil: 6,
        salt: 1.5,
      }
    steps:
      - Soften the sliced pepper and onion in the oil for 6 minutes.
      - Add the spices, tomatoes and salt and simmer for 8 minutes, until thick.
      - Crack the eggs into hollows, cover and cook for 5 minutes, until the whites set.

  - id: ful-medames
    title: Ful medames
    illustration: beans
    slots: [breakfast, lunch]
    minutes: 12
    servings: 2
    storage: fridge
    sideIds: [warm-pita, chopped-cucumber-and-tomato-salad]
    ingredients:
      { fava_beans: 640, tomato: 120, parsley: 10, cumin: 3, lemon_juice: 24, olive_oil: 12 }
    steps:
      - Simmer the beans in their liquid with the cumin for 7 minutes.
      - Crush about half of them and stir in the lemon juice.
      - Top with the diced tomato, parsley and oil.

  - id: yogurt-and-cucumber-breakfast-plate
    title: Yogurt and cucumber breakfast plate
    illustration: cucumber
    slots: [breakfast]
    minutes: 8
    servings: 2
    sideIds: [warm-pita]
    ingredients:
      {
        greek_yogurt: 500,
        cucumber: 200,
        olives: 30,
        thyme: 1,
        sumac: 2,
        sesame_seeds: 6,
        olive_oil: 10,
        salt: 0.6,
      }
    steps:
      - Toast the sesame seeds for 2 minutes and mix with the thyme and sumac.
      - Salt the yogurt and swirl it over two plates, pooling the oil in the middle.
      - Sprinkle with the spice mix and surround with sliced cucumber and the olives.

  - id: kuku-sabzi
    title: Kuku sabzi
    illustration: herb
    slots: [breakfast, lunch]
    minutes: 25
    servings: 2
    storage: fridge
    sideIds: [warm-pita, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        egg: 200,
        egg_white: 200,
        parsley: 50,
        cilantro: 50,
        dill: 15,
        scallion: 40,
        turmeric: 1,
        oil: 8,
        salt: 1.5,
      }
    steps:
      - Chop the herbs and scallions finely and beat with the eggs, whites, turmeric and salt.
      - Pour into the hot oil in a small pan, cover and cook on low for 10 minutes, until nearly set.
      - Cut into quarters, turn each and cook for 4 minutes more.

  - id: hummus-with-carrot-sticks
    title: Hummus with carrot sticks
    illustration: carrot
    slots: [snack]
    minutes: 5
    servings: 1
    ingredients: { hummus: 70, carrot: 120, paprika: 0.5 }
    steps:
      - Peel the carrots and cut them into sticks.
      - Spoon the hummus into a small bowl and dust with the paprika.
      - Serve the sticks alongside for dipping.

  - id: bissara
    title: Bissara with cumin and paprika
    illustration: steaming_bowl
    slots: [breakfast, lunch, dinner]
    minutes: 55
    servings: 4
    storage: freezer
    sideIds: [chopped-cucumber-and-tomato-salad, millet]
    ingredients:
      {
        dry_fava_beans: 420,
        water: 1600,
        cumin: 5,
        paprika: 4,
        lemon_juice: 45,
        parsley: 20,
        olive_oil: 22,
        salt: 4,
      }
    steps:
      - Simmer split, skinned fava beans in the water for 45 minutes, until no firm piece is left.
      - Purée with the salt, lemon juice and half the cumin, thinning it to a thick soup.
      - Serve under the oil, paprika, parsley and the other half of the cumin.

  - id: adas-bil-hamod
    title: Lemony lentils with spinach
    illustration: lemon
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: freezer
    sideIds: [basmati-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        lentils: 390,
        water: 1500,
        spinach: 450,
        zucchini: 200,
        cilantro: 40,
        coriander: 4,
        lemon_juice: 75,
        olive_oil: 18,
        salt: 4,
      }
    steps:
      - Give the lentils 20 minutes in the boiling water, then add the cubed zucchini for 8 more.
      - Sizzle the chopped cilantro and ground coriander in the oil for a minute.
      - Pour that into the pot with the spinach, salt and lemon juice and cook until the leaves sink.

  - id: fasolia-with-allspice
    title: Fasolia with allspice
    illustration: beans
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: freezer
    sideIds: [basmati-rice, green-salad]
    ingredients:
      {
        white_beans: 1250,
        tomato_paste: 90,
        tomato: 250,
        green_beans: 250,
        water: 500,
        allspice: 2,
        cinnamon: 1,
        cilantro: 20,
        olive_oil: 18,
        salt: 1,
      }
    steps:
      - Fry the tomato paste, allspice and cinnamon in the oil until brick red.
      - Add the chopped tomatoes, halved green beans, salt and water and cook for 12 minutes.
      - Add the drained white beans, simmer for 10 minutes and top with the cilantro.

  - id: rummaniyeh
    title: Lentils with eggplant and pomegranate
    illustration: eggplant
    slots: [lunch, dinner]
    minutes: 50
    servings: 4
    storage: freezer
    sideIds: [chopped-cucumber-and-tomato-salad, basmati-rice]
    ingredients:
      {
        lentils: 320,
        water: 1100,
        eggplant: 460,
        pomegranate: 140,
        tahini: 60,
        cumin: 5,
        lemon_juice: 45,
        parsley: 20,
        olive_oil: 20,
        salt: 4,
      }
    steps:
      - Start the lentils in the water, add the peeled, cubed eggplant after 10 minutes and cook for 25 more.
      - Whisk the tahini with the lemon juice, cumin and salt and stir it in, crushing the eggplant as you go.
      - Spread on plates and cover with the oil, pomegranate seeds and parsley.
