cuisine: italian
recipes:
  - id: spaghetti-with-beef-ragu
    title: Spaghetti with beef ragù
    illustration: spaghetti
    slots: [lunch, dinner]
    minutes: 60
    servings: 4
    storage: freezer
    sideIds: [green-salad]
    ingredients:
      {
        ground_beef: 520,
        spaghetti: 260,
        canned_tomato: 800,
        onion: 110,
        carrot: 60,
        celery: 40,
        olive_oil: 10,
        salt: 4.5,
      }
    steps:
      - Soften the finely diced onion, carrot and celery in the oil for 8 minutes.
      - Brown the beef with them for 7 minutes, add the crushed tomatoes and salt and simmer for 35 minutes, until thick.
      - Boil the spaghetti for a minute less than the packet says and finish it in the sauce with a splash of its water.

  - id: chicken-cacciatore
    title: Chicken cacciatore
    illustration: poultry_leg
    slots: [lunch, dinner]
    minutes: 50
    servings: 4
    storage: freezer
    sideIds: [soft-polenta, sourdough-toast, green-salad]
    ingredients:
      {
        chicken_thigh: 700,
        canned_tomato: 400,
        red_pepper: 240,
        onion: 110,
        olives: 50,
        garlic: 9,
        rosemary: 3,
        olive_oil: 12,
        salt: 4,
      }
    steps:
      - Brown the salted chicken in the oil for 4 minutes a side and lift it out.
      - Soften the sliced onion, peppers and garlic for 6 minutes.
      - Return the chicken with the tomatoes, olives and rosemary and simmer, half covered, for 28 minutes.

  - id: chicken-piccata
    title: Chicken piccata
    illustration: lemon
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [roast-potatoes, soft-polenta, steamed-broccoli]
    ingredients:
      {
        chicken_breast: 700,
        green_beans: 400,
        cornstarch: 20,
        capers: 25,
        lemon_juice: 60,
        parsley: 10,
        olive_oil: 26,
        water: 150,
        salt: 3.5,
      }
    steps:
      - Slice the chicken into thin cutlets, salt them and dust with the cornstarch. Boil the beans for 5 minutes.
      - Fry the cutlets in the oil for 3 minutes a side, until golden, and lift out.
      - Boil the water, lemon juice and capers in the pan for 2 minutes, turn the chicken in the sauce and serve with the beans and parsley.

  - id: tuna-puttanesca
    title: Tuna puttanesca
    illustration: spaghetti
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [green-salad]
    ingredients:
      {
        canned_tuna: 460,
        spaghetti: 280,
        canned_tomato: 800,
        olives: 80,
        capers: 25,
        garlic: 12,
        chili_flakes: 1,
        olive_oil: 24,
      }
    steps:
      - Sizzle the sliced garlic and chili in the oil for 1 minute, add the tomatoes, olives and capers and simmer for 12 minutes.
      - Boil the spaghetti until al dente, about 9 minutes.
      - Toss with the sauce and fold in the drained tuna last, so that it stays in flakes.

  - id: garlic-shrimp-spaghetti
    title: Garlic shrimp spaghetti
    illustration: shrimp
    slots: [lunch, dinner]
    minutes: 20
    servings: 2
    sideIds: [green-salad]
    ingredients:
      {
        shrimp: 320,
        spaghetti: 130,
        cherry_tomato: 200,
        garlic: 12,
        chili_flakes: 1,
        parsley: 10,
        olive_oil: 16,
        salt: 2,
      }
    steps:
      - Boil the spaghetti in salted water for 8 minutes.
      - Warm the sliced garlic and chili in the oil, add the halved tomatoes for 3 minutes and the shrimp for 2.
      - Toss in the pasta with a ladle of its water until glossy and add the parsley.

  - id: cod-in-acqua-pazza
    title: Cod in acqua pazza
    illustration: fish
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [sourdough-toast, soft-polenta, roast-potatoes]
    ingredients:
      {
        cod: 740,
        cherry_tomato: 450,
        fennel: 230,
        garlic: 9,
        chili_flakes: 1,
        parsley: 12,
        olive_oil: 28,
        water: 220,
        salt: 4,
      }
    steps:
      - Soften the shaved fennel, garlic and chili in the oil for 5 minutes.
      - Add the halved tomatoes, water and salt and boil for 7 minutes.
      - Slip in the cod, cover and poach for 6 minutes, until it flakes, then add the parsley.

  - id: pasta-e-fagioli
    title: Pasta e fagioli
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: fridge
    sideIds: [green-salad]
    ingredients:
      {
        white_beans: 850,
        pasta: 160,
        canned_tomato: 400,
        onion: 110,
        carrot: 120,
        celery: 80,
        rosemary: 3,
        olive_oil: 24,
        water: 800,
        salt: 1.5,
      }
    steps:
      - Cook the diced vegetables and rosemary in the oil for 8 minutes.
      - Add the tomatoes, beans, water and salt, simmer for 12 minutes and mash a third of the beans.
      - Add the pasta and cook for 9 minutes, stirring, until tender and the soup is thick.

  - id: lentil-ragu
    title: Lentil ragù
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 45
    servings: 4
    storage: freezer
    sideIds: [soft-polenta, sourdough-toast]
    ingredients:
      {
        lentils: 220,
        soy_mince: 70,
        canned_tomato: 800,
        celery: 120,
        fennel_seeds: 3,
        oregano: 2,
        olive_oil: 26,
        water: 800,
        salt: 4.5,
      }
    steps:
      - Fry the diced celery and crushed fennel seeds in the oil for 5 minutes.
      - Add the lentils, tomatoes, oregano and water and simmer for 25 minutes.
      - Add the soy mince and salt and cook for 12 minutes, until the lentils are soft and the ragù holds its shape.

  - id: tofu-pizzaiola
    title: Tofu pizzaiola
    illustration: tomato
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [soft-polenta, sourdough-toast, steamed-broccoli]
    ingredients:
      {
        tofu: 720,
        canned_tomato: 400,
        spinach: 200,
        capers: 20,
        oregano: 3,
        olive_oil: 12,
        salt: 3.5,
      }
    steps:
      - Cut the tofu into 1 cm slabs, pat dry and salt.
      - Sear in the oil for 4 minutes a side, until golden.
      - Add the crushed tomatoes, capers and oregano, simmer for 10 minutes, basting, and wilt in the spinach.

  - id: eggplant-parmigiana
    title: Eggplant parmigiana
    illustration: eggplant
    slots: [lunch, dinner]
    minutes: 70
    servings: 4
    storage: freezer
    sideIds: [sourdough-toast, green-salad]
    ingredients:
      {
        eggplant: 800,
        canned_tomato: 800,
        mozzarella: 220,
        cottage_cheese: 300,
        basil: 15,
        olive_oil: 18,
        salt: 3,
      }
    steps:
      - Brush 1 cm eggplant slices with the oil and roast at 220°C (425°F) for 22 minutes, until golden.
      - Meanwhile, reduce the tomatoes with the basil and salt for 15 minutes.
      - Layer the eggplant, sauce and cheeses three times, ending with mozzarella.
      - Bake at 190°C (375°F) for 25 minutes and rest for 10 before cutting.

  - id: mushroom-and-pea-risotto
    title: Mushroom and pea risotto
    illustration: mushroom
    slots: [dinner]
    minutes: 35
    servings: 4
    sideIds: [green-salad]
    ingredients:
      {
        risotto_rice: 280,
        mushroom: 450,
        peas: 240,
        onion: 110,
        parmesan: 70,
        vegetable_broth: 1200,
        butter: 24,
      }
    steps:
      - Brown the sliced mushrooms in half the butter for 7 minutes, add the chopped onion for 4 and the rice for 1.
      - Add the hot broth a ladle at a time, stirring, for 17 minutes, until the rice is just tender.
      - Add the peas, beat in the parmesan and remaining butter and rest for 2 minutes, covered.

  - id: spinach-and-ricotta-pasta-bake
    title: Spinach and ricotta pasta bake
    illustration: shallow_pan_of_food
    slots: [lunch, dinner]
    minutes: 45
    servings: 4
    storage: freezer
    sideIds: [green-salad]
    ingredients:
      {
        whole_wheat_pasta: 240,
        ricotta: 250,
        cottage_cheese: 300,
        spinach: 300,
        canned_tomato: 400,
        mozzarella: 90,
        nutmeg: 1,
        salt: 3,
      }
    steps:
      - Boil the pasta for 3 minutes less than the packet says, adding the spinach for the last 30 seconds, and drain.
      - Mix with the ricotta, cottage cheese, nutmeg and salt.
      - Layer with the crushed tomatoes, top with the mozzarella and bake at 200°C (400°F) for 22 minutes, until browned.

  - id: turkey-meatballs-in-sugo
    title: Turkey meatballs in sugo
    illustration: shallow_pan_of_food
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: freezer
    sideIds: [soft-polenta, sourdough-toast, steamed-broccoli]
    ingredients:
      {
        ground_turkey: 620,
        egg: 50,
        breadcrumbs: 40,
        canned_tomato: 800,
        garlic: 9,
        basil: 12,
        fennel_seeds: 2,
        olive_oil: 8,
        salt: 4.5,
      }
    steps:
      - Mix the turkey, egg, breadcrumbs, fennel seeds and most of the salt with a light hand and roll 20 balls.
      - Simmer the garlic, oil, tomatoes and remaining salt for 8 minutes.
      - Drop in the meatballs, cover and poach for 18 minutes without stirring. Tear in the basil.

  - id: beef-tagliata-with-arugula
    title: Beef tagliata with arugula
    illustration: cut_of_meat
    slots: [dinner]
    minutes: 20
    servings: 2
    sideIds: [roast-potatoes, sourdough-toast]
    ingredients:
      {
        beef_sirloin: 340,
        arugula: 80,
        cherry_tomato: 150,
        balsamic: 12,
        rosemary: 2,
        olive_oil: 12,
        salt: 2,
      }
    steps:
      - Salt the steak and sear it with the rosemary in half the oil for 3 minutes a side.
      - Rest for 5 minutes and whisk its juices with the vinegar and remaining oil.
      - Slice on the slant, lay over the arugula and halved tomatoes and spoon on the dressing.

  - id: pork-chops-with-fennel
    title: Pork chops with fennel
    illustration: meat_on_bone
    slots: [dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [soft-polenta, roast-potatoes]
    ingredients:
      {
        pork_chop: 640,
        fennel: 460,
        garlic: 9,
        fennel_seeds: 3,
        white_wine: 100,
        olive_oil: 10,
        salt: 4,
      }
    steps:
      - Press the crushed fennel seeds and salt onto the chops and brown in the oil for 3 minutes a side. Lift out.
      - Cook the sliced fennel and garlic for 8 minutes, until caramelized.
      - Add the wine and chops, cover and cook for 5 minutes, to 63°C (145°F).

  - id: tuscan-bean-and-kale-soup
    title: Tuscan bean and kale soup
    illustration: leafy_green
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: freezer
    sideIds: [sourdough-toast]
    ingredients:
      {
        white_beans: 1275,
        kale: 250,
        canned_tomato: 400,
        celery: 120,
        rosemary: 3,
        olive_oil: 28,
        water: 600,
        salt: 1.5,
      }
    steps:
      - Soften the diced celery and rosemary in the oil for 5 minutes.
      - Add the tomatoes, water, salt and beans, blending a third of them first.
      - Add the shredded kale and simmer for 18 minutes, until silky.

  - id: chicken-pesto-pasta-salad
    title: Chicken pesto pasta salad
    illustration: green_salad
    slots: [lunch]
    minutes: 25
    servings: 2
    storage: fridge
    ingredients:
      {
        chicken_breast: 280,
        pasta: 110,
        pesto: 36,
        cherry_tomato: 160,
        arugula: 40,
        olive_oil: 4,
        salt: 1.5,
      }
    steps:
      - Boil the pasta for 10 minutes and rinse it cold.
      - Sear the salted chicken in the oil for 6 minutes a side, until cooked through, and slice.
      - Toss both with the pesto and halved tomatoes, adding the arugula when serving.

  - id: zucchini-frittata
    title: Zucchini frittata
    illustration: cooking
    slots: [breakfast, lunch]
    minutes: 20
    servings: 2
    storage: fridge
    sideIds: [sourdough-toast, green-salad]
    ingredients:
      { egg: 200, egg_white: 200, zucchini: 200, ricotta: 60, basil: 5, olive_oil: 5, salt: 1.5 }
    steps:
      - Fry thin zucchini rounds in the oil for 5 minutes, until spotted.
      - Pour in the beaten, salted eggs and whites, dot with the ricotta and basil and cook on low for 6 minutes.
      - Broil for 3 minutes, until puffed and set.

  - id: ricotta-toast-with-peaches
    title: Ricotta toast with peaches
    illustration: peach
    slots: [breakfast]
    minutes: 8
    servings: 2
    ingredients: { sourdough: 130, ricotta: 140, greek_yogurt: 160, peach: 150, honey: 14 }
    steps:
      - Toast the bread for 3 minutes.
      - Whip the ricotta and yogurt with a fork until light.
      - Spread thickly and top with the sliced peach and honey.

  - id: chickpea-farinata-with-rosemary
    title: Chickpea farinata with rosemary
    illustration: flatbread
    slots: [breakfast, lunch]
    minutes: 270
    servings: 2
    storage: fridge
    sideIds: [chopped-cucumber-and-tomato-salad]
    ingredients:
      { chickpea_flour: 150, rosemary: 2, olive_oil: 12, black_pepper: 1, water: 420, salt: 2 }
    steps:
      - Whisk the flour, water and salt and chill for at least 4 hours, then skim off the foam.
      - Heat the oil in an iron pan in a 240°C (465°F) oven and pour in the batter with the rosemary.
      - Bake for 20 minutes, until golden with crisp edges, and grind on the pepper.

  - id: fave-e-cicoria
    title: Fava purée with bitter greens
    illustration: leafy_green
    slots: [lunch, dinner]
    minutes: 60
    servings: 4
    storage: fridge
    sideIds: [chopped-cucumber-and-tomato-salad, soft-polenta]
    ingredients:
      {
        dry_fava_beans: 400,
        water: 1300,
        mustard_greens: 600,
        bay_leaf: 0.4,
        chili_flakes: 1,
        olive_oil: 24,
        salt: 4,
      }
    steps:
      - Cook split, skinned fava beans with the bay in the water for 45 minutes, skimming the foam.
      - Remove the bay and beat the beans with the salt and half the oil to a soft purée.
      - Blanch the greens for 4 minutes, toss them with the chili and the other half of the oil, and pile them on top.

  - id: umbrian-lentils-with-fennel
    title: Umbrian lentils with fennel
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 45
    servings: 4
    storage: freezer
    sideIds: [soft-polenta, steamed-broccoli]
    ingredients:
      {
        lentils: 380,
        water: 1100,
        fennel: 230,
        celery: 80,
        tomato_paste: 50,
        spinach: 250,
        rosemary: 3,
        olive_oil: 18,
        salt: 4,
      }
    steps:
      - Let the finely chopped fennel, celery and rosemary turn golden in the oil, about 8 minutes.
      - Stir in the tomato paste, lentils and water and keep at a low bubble for 30 minutes.
      - Season with the salt and fold the spinach through until it wilts.

  - id: cannellini-all-uccelletto
    title: Cannellini in tomato and rosemary
    illustration: beans
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: freezer
    sideIds: [soft-polenta, green-salad]
    ingredients:
      {
        white_beans: 1250,
        canned_tomato: 400,
        kale: 250,
        rosemary: 4,
        black_pepper: 1,
        olive_oil: 22,
        salt: 1,
      }
    steps:
      - Warm the rosemary in the oil until it sizzles, then crush in the tomatoes and reduce for 8 minutes.
      - Add the drained beans, shredded kale and salt and stew under a lid for 12 minutes.
      - Take out the rosemary and grind the pepper over the beans.

  - id: split-pea-minestra
    title: Split pea and zucchini minestra
    illustration: steaming_bowl
    slots: [lunch, dinner]
    minutes: 55
    servings: 4
    storage: freezer
    sideIds: [green-salad, soft-polenta]
    ingredients:
      {
        split_peas: 350,
        water: 1600,
        peas: 300,
        zucchini: 400,
        celery: 80,
        basil: 20,
        olive_oil: 20,
        salt: 4,
      }
    steps:
      - Soften the minced celery in half the oil, add the split peas and water and cook for 35 minutes.
      - Drop in the diced zucchini, green peas and salt and cook for another 10.
      - Pound the basil with the remaining oil and swirl it into the pot.
