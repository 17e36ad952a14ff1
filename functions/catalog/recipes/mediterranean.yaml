cuisine: mediterranean
recipes:
  - id: chicken-souvlaki-with-tzatziki
    title: Chicken souvlaki with tzatziki
    illustration: oden
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: fridge
    sideIds: [warm-pita, roast-potatoes, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        chicken_breast: 680,
        greek_yogurt: 240,
        cucumber: 150,
        lemon_juice: 48,
        garlic: 9,
        oregano: 3,
        olive_oil: 24,
        salt: 4.5,
      }
    steps:
      - Toss the cubed chicken with the oil, lemon juice, oregano, two crushed garlic cloves and most of the salt and leave for 15 minutes.
      - Grate and squeeze the cucumber and stir it into the yogurt with the remaining garlic and salt.
      - Skewer the chicken and grill on high for 10 minutes, turning, until charred and cooked through.

  - id: lemon-chicken-and-potato-traybake
    title: Lemon chicken and potato traybake
    illustration: poultry_leg
    slots: [lunch, dinner]
    minutes: 55
    servings: 4
    storage: fridge
    sideIds: [green-salad, steamed-broccoli]
    ingredients:
      {
        chicken_thigh: 680,
        potato: 700,
        lemon_juice: 48,
        garlic: 15,
        oregano: 3,
        olive_oil: 22,
        water: 120,
        salt: 5,
      }
    steps:
      - Heat the oven to 210°C (410°F) and cut the potatoes into slim wedges.
      - Toss them in a roasting pan with the water and half the oil, lemon, garlic, oregano and salt and roast for 20 minutes.
      - Rub the chicken with the other half, lay it on top and roast for 25 minutes, until browned and the pan is nearly dry.

  - id: baked-cod-with-tomatoes-and-olives
    title: Baked cod with tomatoes and olives
    illustration: fish
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [roast-potatoes, couscous, green-salad]
    ingredients:
      {
        cod: 720,
        cherry_tomato: 450,
        olives: 70,
        red_onion: 110,
        garlic: 9,
        oregano: 2,
        olive_oil: 24,
        salt: 3,
      }
    steps:
      - Roast the tomatoes, sliced onion and garlic with half the oil at 210°C (410°F) for 14 minutes, until they burst.
      - Nestle in the salted cod, scatter with the olives and oregano and add the remaining oil.
      - Bake for 10 minutes, until the fish flakes.

  - id: grilled-salmon-with-dill-and-asparagus
    title: Grilled salmon with dill and asparagus
    illustration: fish
    slots: [lunch, dinner]
    minutes: 20
    servings: 4
    storage: fridge
    sideIds: [quinoa, roast-potatoes]
    ingredients: { salmon: 560, asparagus: 500, lemon_juice: 48, dill: 12, olive_oil: 8, salt: 3.5 }
    steps:
      - Snap the woody ends off the asparagus and lay it on a tray with the salmon, skin down.
      - Brush with the oil, season and broil for 8 to 10 minutes, until the salmon is browned and just flakes.
      - Spoon over the lemon juice mixed with the chopped dill.

  - id: greek-lentil-soup
    title: Greek lentil soup
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 50
    servings: 4
    storage: freezer
    sideIds: [sourdough-toast, green-salad]
    ingredients:
      {
        lentils: 320,
        onion: 110,
        carrot: 180,
        garlic: 9,
        tomato_paste: 45,
        oregano: 2,
        vinegar: 20,
        olive_oil: 26,
        water: 1500,
        salt: 5,
      }
    steps:
      - Soften the diced onion, carrots and garlic in the oil for 6 minutes.
      - Add the lentils, tomato paste, oregano and water and simmer for 35 minutes, until creamy.
      - Season with the salt and stir in the vinegar just before serving.

  - id: baked-white-beans-with-spinach-and-feta
    title: Baked white beans with spinach and feta
    illustration: beans
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: fridge
    sideIds: [sourdough-toast, green-salad]
    ingredients:
      {
        white_beans: 850,
        canned_tomato: 400,
        spinach: 250,
        feta: 120,
        dill: 12,
        oregano: 2,
        olive_oil: 16,
        salt: 1.5,
      }
    steps:
      - Simmer the tomatoes with the oil, oregano and salt in an ovenproof pan for 8 minutes.
      - Wilt in the spinach, then add the drained beans and dill.
      - Crumble over the feta and bake at 200°C (400°F) for 20 minutes, until bubbling and crusted.

  - id: shrimp-saganaki
    title: Shrimp saganaki
    illustration: shrimp
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [sourdough-toast, white-rice, green-salad]
    ingredients:
      {
        shrimp: 640,
        canned_tomato: 400,
        feta: 110,
        onion: 110,
        garlic: 9,
        chili_flakes: 1,
        parsley: 12,
        olive_oil: 16,
        salt: 1.5,
      }
    steps:
      - Soften the chopped onion, garlic and chili in the oil for 5 minutes.
      - Add the tomatoes and salt and reduce for 8 minutes.
      - Push in the shrimp, top with the feta, cover and cook for 4 minutes, until pink. Scatter with parsley.

  - id: tuna-and-white-bean-salad
    title: Tuna and white bean salad
    illustration: green_salad
    slots: [lunch]
    minutes: 10
    servings: 2
    storage: fridge
    ingredients:
      {
        canned_tuna: 230,
        white_beans: 300,
        cherry_tomato: 160,
        red_onion: 40,
        parsley: 15,
        lemon_juice: 24,
        olive_oil: 16,
        salt: 0.6,
      }
    steps:
      - Slice the onion thinly and steep it in the lemon juice and salt for 5 minutes.
      - Rinse the beans and halve the tomatoes.
      - Fold everything together with the oil and parsley, keeping the tuna in large flakes.

  - id: greek-salad-with-chickpeas
    title: Greek salad with chickpeas
    illustration: green_salad
    slots: [lunch]
    minutes: 15
    servings: 2
    storage: fridge
    sideIds: [warm-pita, quinoa]
    ingredients:
      {
        chickpeas: 250,
        tomato: 240,
        cucumber: 200,
        green_pepper: 60,
        feta: 70,
        olives: 30,
        oregano: 1,
        lemon_juice: 15,
        olive_oil: 8,
      }
    steps:
      - Cut the tomatoes, cucumber and pepper into big pieces.
      - Toss with the rinsed chickpeas, olives, lemon juice and half the oil and stand for 5 minutes.
      - Top with the feta in a slab, the oregano and the remaining oil.

  - id: turkey-keftedes-in-tomato-sauce
    title: Turkey keftedes in tomato sauce
    illustration: shallow_pan_of_food
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: freezer
    sideIds: [white-rice, couscous, green-salad]
    ingredients:
      {
        ground_turkey: 640,
        canned_tomato: 800,
        onion: 110,
        garlic: 9,
        mint: 12,
        cumin: 3,
        cinnamon: 1,
        olive_oil: 12,
        salt: 4.5,
      }
    steps:
      - Knead the turkey with the grated onion, garlic, mint, cumin and most of the salt and shape 20 balls.
      - Brown them in the oil for 6 minutes, shaking the pan.
      - Add the crushed tomatoes, cinnamon and remaining salt and simmer for 20 minutes, until the sauce clings.

  - id: chicken-paella
    title: Chicken paella
    illustration: shallow_pan_of_food
    slots: [lunch, dinner]
    minutes: 45
    servings: 4
    sideIds: [green-salad]
    ingredients:
      {
        chicken_breast: 600,
        risotto_rice: 260,
        green_beans: 200,
        red_pepper: 120,
        tomato: 240,
        smoked_paprika: 5,
        saffron: 0.3,
        chicken_broth: 850,
        olive_oil: 26,
        salt: 2,
      }
    steps:
      - Brown the salted chicken pieces in the oil in a wide pan for 5 minutes, then the beans and sliced pepper for 3.
      - Add the grated tomatoes and paprika and fry until dark, about 4 minutes.
      - Stir in the rice, saffron and hot broth and simmer for 18 minutes without stirring, until the base crackles.
      - Cover with a towel and rest for 5 minutes.

  - id: spanish-chickpeas-with-spinach
    title: Spanish chickpeas with spinach
    illustration: leafy_green
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: freezer
    sideIds: [sourdough-toast, white-rice]
    ingredients:
      {
        chickpeas: 750,
        spinach: 450,
        canned_tomato: 400,
        garlic: 15,
        smoked_paprika: 5,
        cumin: 3,
        vinegar: 15,
        olive_oil: 24,
        salt: 3,
      }
    steps:
      - Fry the sliced garlic in the oil for 2 minutes, until pale gold, and stir in the spices.
      - Add the tomatoes, drained chickpeas and salt and simmer for 12 minutes.
      - Wilt in the spinach by the handful and finish with the vinegar.

  - id: briam-with-white-beans
    title: Briam with white beans
    illustration: eggplant
    slots: [lunch, dinner]
    minutes: 60
    servings: 4
    storage: fridge
    sideIds: [quinoa, sourdough-toast]
    ingredients:
      {
        zucchini: 400,
        eggplant: 400,
        red_pepper: 240,
        canned_tomato: 400,
        white_beans: 850,
        oregano: 3,
        olive_oil: 32,
        salt: 1.5,
      }
    steps:
      - Slice the zucchini, eggplant and peppers 1 cm thick and toss with the oil, oregano and salt.
      - Roast at 210°C (410°F) for 25 minutes, until browning.
      - Stir in the tomatoes and drained beans and roast for 25 minutes more, until soft and thick.

  - id: herbed-tofu-skewers-with-zucchini
    title: Herbed tofu skewers with zucchini
    illustration: oden
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [quinoa, warm-pita, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        tofu: 720,
        zucchini: 400,
        cherry_tomato: 200,
        lemon_juice: 48,
        oregano: 4,
        paprika: 3,
        olive_oil: 10,
        salt: 4.5,
      }
    steps:
      - Pat the tofu dry, cube it and toss with the lemon juice, oil, oregano, paprika and salt. Leave for 10 minutes.
      - Thread onto skewers with thick zucchini rounds and the tomatoes.
      - Grill on high for 12 minutes, turning and basting, until well marked.

  - id: seitan-gyros
    title: Seitan gyros
    illustration: stuffed_flatbread
    slots: [lunch, dinner]
    minutes: 55
    servings: 4
    storage: freezer
    sideIds: [warm-pita, roast-potatoes, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        wheat_gluten: 200,
        chickpea_flour: 50,
        tomato_paste: 30,
        oregano: 4,
        smoked_paprika: 5,
        red_pepper: 240,
        lemon_juice: 30,
        olive_oil: 26,
        water: 240,
        salt: 4.5,
      }
    steps:
      - Knead the gluten, flour, tomato paste, spices, salt and water for 3 minutes and shape into a log.
      - Wrap tightly in foil and steam for 35 minutes, until firm.
      - Shave thinly and fry with the sliced peppers in the oil for 6 minutes, until crisp at the edges. Douse with the lemon juice.

  - id: beef-stifado
    title: Beef stifado
    illustration: pot_of_food
    slots: [dinner]
    minutes: 120
    servings: 4
    storage: freezer
    sideIds: [roast-potatoes, white-rice]
    ingredients:
      {
        stewing_beef: 680,
        shallot: 360,
        canned_tomato: 400,
        red_wine: 150,
        wine_vinegar: 20,
        cinnamon: 2,
        allspice: 1,
        olive_oil: 16,
        water: 250,
        salt: 4.5,
      }
    steps:
      - Brown the beef in the oil in batches, then the whole peeled shallots, 5 minutes each. Set the shallots aside.
      - Return the beef with everything else, cover and simmer for 1 hour.
      - Add the shallots and cook for 40 minutes more, until the meat falls apart.

  - id: greek-yogurt-with-berries-and-walnuts
    title: Greek yogurt with berries and walnuts
    illustration: blueberries
    slots: [breakfast]
    minutes: 5
    servings: 2
    ingredients: { greek_yogurt: 560, blueberries: 200, walnuts: 30, honey: 24 }
    steps:
      - Toast the walnuts in a dry pan for 3 minutes and break them up.
      - Spoon the yogurt into bowls and add the berries.
      - Finish with the walnuts and honey.

  - id: spinach-and-feta-omelet
    title: Spinach and feta omelet
    illustration: cooking
    slots: [breakfast]
    minutes: 12
    servings: 2
    sideIds: [sourdough-toast, chopped-cucumber-and-tomato-salad]
    ingredients: { egg: 200, egg_white: 200, spinach: 120, feta: 40, olive_oil: 5, salt: 0.6 }
    steps:
      - Wilt the spinach in the oil for 1 minute.
      - Pour in the eggs and whites, beaten with the salt, and draw the edges inward for 2 minutes.
      - Crumble on the feta, fold and cook for 1 minute more, until barely set.

  - id: tomato-toast-with-sardines
    title: Tomato toast with sardines
    illustration: bread
    slots: [breakfast, lunch]
    minutes: 10
    servings: 2
    ingredients: { sourdough: 130, sardines: 180, tomato: 240, parsley: 6, olive_oil: 5, salt: 0.6 }
    steps:
      - Toast the bread for 3 minutes, until hard enough to scratch.
      - Grate the tomatoes, discard the skins and stir in the oil and salt.
      - Spoon over the toast and top with the drained sardines and parsley.

  - id: potato-and-onion-tortilla
    title: Potato and onion tortilla
    illustration: cooking
    slots: [breakfast, lunch]
    minutes: 35
    servings: 4
    storage: fridge
    sideIds: [chopped-cucumber-and-tomato-salad]
    ingredients: { egg: 500, potato: 550, onion: 110, olive_oil: 24, salt: 4 }
    steps:
      - Cook the thinly sliced potatoes and onion in the oil, covered, for 18 minutes, until tender but pale.
      - Fold into the beaten, salted eggs and rest for 5 minutes.
      - Return to the pan and cook on low for 6 minutes, flip with a plate and cook for 3 more.

  - id: white-beans-on-toast-with-tomato
    title: White beans on toast with tomato
    illustration: beans
    slots: [breakfast, lunch]
    minutes: 10
    servings: 2
    ingredients:
      {
        white_beans: 425,
        sourdough: 100,
        cherry_tomato: 160,
        oregano: 1,
        lemon_juice: 10,
        olive_oil: 10,
        salt: 0.6,
      }
    steps:
      - Blister the tomatoes in the oil for 3 minutes.
      - Add the beans with a splash of their liquid, the oregano and salt and crush lightly for 3 minutes, until creamy.
      - Sharpen with the lemon juice and spoon over the toasted bread.

  - id: santorini-fava-with-capers
    title: Greek split pea purée with capers
    illustration: olive
    slots: [lunch, dinner]
    minutes: 50
    servings: 4
    storage: fridge
    sideIds: [chopped-cucumber-and-tomato-salad, steamed-broccoli]
    ingredients:
      {
        split_peas: 400,
        water: 1200,
        cherry_tomato: 300,
        capers: 30,
        lemon_juice: 45,
        oregano: 2,
        olive_oil: 24,
        salt: 3,
      }
    steps:
      - Simmer yellow split peas in the water for 40 minutes, until they collapse and the pan is nearly dry.
      - Blend them with the lemon juice, salt and half the oil.
      - Blister the tomatoes and capers in the rest of the oil with the oregano and spoon them over the purée.

  - id: black-eyed-peas-with-greens
    title: Cypriot black-eyed peas with greens
    illustration: leafy_green
    slots: [lunch, dinner]
    minutes: 50
    servings: 4
    storage: fridge
    sideIds: [chopped-cucumber-and-tomato-salad, quinoa]
    ingredients:
      {
        dry_black_eyed_peas: 380,
        water: 1500,
        spinach: 500,
        zucchini: 300,
        dill: 15,
        lemon_juice: 60,
        olive_oil: 24,
        salt: 4,
      }
    steps:
      - Boil the peas in the water with a spoonful of the lemon juice for 35 minutes.
      - Add thick rounds of zucchini and the salt, and after 6 minutes press in the spinach.
      - Drain loosely and dress while hot with the oil, dill and remaining lemon.

  - id: lentils-with-roasted-peppers
    title: Spanish lentils with roasted peppers
    illustration: bell_pepper
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: freezer
    sideIds: [green-salad, brown-rice]
    ingredients:
      {
        lentils: 390,
        water: 1100,
        red_pepper: 360,
        tomato: 250,
        parsley: 20,
        smoked_paprika: 6,
        bay_leaf: 0.4,
        olive_oil: 18,
        salt: 4,
      }
    steps:
      - Roast the halved peppers and tomatoes at 230 °C (450 °F) for 25 minutes, until blackened at the edges.
      - Meanwhile cook the lentils and bay in the water until just tender.
      - Peel and chop the vegetables and add them with the salt and the paprika, briefly warmed in the oil.
      - Simmer for 5 minutes and stir in the parsley.

  - id: chickpea-scramble-with-spinach
    title: Chickpea scramble with spinach
    illustration: cooking
    slots: [breakfast]
    minutes: 15
    servings: 2
    storage: fridge
    ingredients:
      {
        chickpea_flour: 160,
        water: 260,
        spinach: 200,
        cherry_tomato: 200,
        hemp_seeds: 30,
        oregano: 1,
        turmeric: 1,
        olive_oil: 12,
        salt: 2,
      }
    steps:
      - Whisk the chickpea flour, turmeric, oregano, salt and water to a thin batter.
      - Wilt the spinach and halved tomatoes in the oil and pour the batter over them.
      - Let it set for 3 minutes, then break it up and keep turning for 6 more, until dry and cooked through. Add the hemp seeds.

  - id: gigantes-with-dill
    title: Greek beans with tomato and dill
    illustration: beans
    slots: [lunch, dinner]
    minutes: 50
    servings: 4
    storage: freezer
    sideIds: [green-salad, steamed-broccoli]
    ingredients:
      {
        white_beans: 1250,
        canned_tomato: 400,
        celery: 120,
        spinach: 250,
        dill: 15,
        oregano: 2,
        water: 200,
        olive_oil: 22,
        salt: 1,
      }
    steps:
      - Cook the sliced celery in half the oil for 5 minutes, then add the tomatoes, oregano, water and salt.
      - Stir in the drained beans and spinach, spread in a baking dish and drizzle with the rest of the oil.
      - Bake at 190 °C (375 °F) for 35 minutes, until the top beans are crisp, and scatter with the dill.

  - id: warm-lentil-salad-with-zucchini
    title: Warm lentils with zucchini and mint
    illustration: green_salad
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [quinoa, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        lentils: 380,
        water: 1000,
        zucchini: 500,
        arugula: 120,
        mint: 15,
        capers: 25,
        lemon_juice: 60,
        olive_oil: 24,
        salt: 3,
      }
    steps:
      - Simmer the lentils in the water for 22 minutes, while slabs of zucchini char on a griddle.
      - Shake the lemon juice, oil, chopped capers and salt in a jar and pour it over the drained, hot lentils.
      - Toss with the chopped zucchini, adding the arugula and mint as you serve each portion.
