cuisine: japanese
recipes:
  - id: chicken-teriyaki
    title: Chicken teriyaki
    illustration: bento_box
    slots: [lunch, dinner]
    minutes: 20
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, brown-rice, sesame-bok-choy]
    ingredients:
      { chicken_thigh: 700, broccoli: 400, tamari: 50, sugar: 24, ginger: 12, oil: 8, water: 60 }
    steps:
      - Sear the chicken in the oil for 5 minutes a side and steam the broccoli for 4.
      - Add the tamari, sugar, grated ginger and water to the chicken.
      - Boil for 3 minutes, turning, until lacquered. Slice and serve with the broccoli.

  - id: miso-glazed-cod
    title: Miso-glazed cod
    illustration: fish
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, brown-rice, sesame-bok-choy]
    ingredients:
      { cod: 740, spinach: 400, miso: 60, sugar: 16, sesame_seeds: 12, sesame_oil: 14, water: 20 }
    steps:
      - Mix the miso, sugar and water, spread over the cod and leave for 20 minutes.
      - Wipe off the excess and broil for 8 minutes, until browned in patches and flaking.
      - Blanch the spinach for 45 seconds, squeeze dry and dress with the sesame oil and seeds.

  - id: salt-grilled-mackerel-with-daikon
    title: Salt-grilled mackerel with daikon
    illustration: fish
    slots: [dinner]
    minutes: 30
    servings: 2
    sideIds: [short-grain-rice]
    ingredients: { mackerel: 280, daikon: 160, green_beans: 200, lemon_juice: 12, salt: 2 }
    steps:
      - Salt the fillets, leave for 15 minutes and blot dry.
      - Broil skin side up for 8 minutes, until blistered, and boil the beans for 4.
      - Grate the daikon, drain it lightly and serve alongside with the lemon juice.

  - id: oyakodon
    title: Oyakodon
    illustration: steaming_bowl
    slots: [lunch, dinner]
    minutes: 20
    servings: 2
    sideIds: [short-grain-rice]
    ingredients: { chicken_breast: 240, egg: 150, onion: 110, dashi: 160, soy_sauce: 28, sugar: 10 }
    steps:
      - Simmer the sliced onion in the dashi, soy sauce and sugar for 4 minutes.
      - Add bite-size chicken and cook for 5 minutes, until white throughout.
      - Pour over the barely beaten eggs, cover for 90 seconds, until softly set, and slide into bowls.

  - id: gyudon
    title: Gyudon
    illustration: cut_of_meat
    slots: [lunch, dinner]
    minutes: 20
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, sesame-bok-choy]
    ingredients:
      {
        beef_sirloin: 620,
        onion: 330,
        dashi: 300,
        soy_sauce: 60,
        rice_wine: 45,
        sugar: 20,
        ginger: 12,
      }
    steps:
      - Slice the beef paper thin; 15 minutes in the freezer helps.
      - Simmer the sliced onions in the dashi, soy sauce, rice wine and sugar for 7 minutes, until translucent.
      - Add the beef and grated ginger and cook for 3 minutes, skimming.

  - id: ginger-pork
    title: Ginger pork
    illustration: meat_on_bone
    slots: [lunch, dinner]
    minutes: 20
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, brown-rice]
    ingredients:
      {
        pork_tenderloin: 660,
        cabbage: 400,
        ginger: 35,
        soy_sauce: 50,
        rice_wine: 40,
        sugar: 10,
        oil: 20,
      }
    steps:
      - Shred the cabbage hair thin and crisp it in cold water.
      - Fry thin slices of pork in the oil for 90 seconds a side.
      - Add the grated ginger, soy sauce, rice wine and sugar, toss for 1 minute and serve against the drained cabbage.

  - id: japanese-chicken-curry
    title: Japanese chicken curry
    illustration: curry_rice
    slots: [lunch, dinner]
    minutes: 45
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, brown-rice]
    ingredients:
      {
        chicken_breast: 620,
        onion: 220,
        carrot: 180,
        potato: 260,
        apple: 90,
        curry_powder: 14,
        rice_flour: 24,
        oil: 24,
        water: 800,
        salt: 5,
      }
    steps:
      - Cook the sliced onions in the oil for 10 minutes, then the chicken chunks for 3.
      - Stir in the curry powder and rice flour, then the water, salt, grated apple and chunks of carrot and potato.
      - Simmer for 22 minutes, until the vegetables are tender and the sauce coats a spoon.

  - id: salt-grilled-yakitori
    title: Salt-grilled yakitori
    illustration: oden
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, sesame-bok-choy]
    ingredients:
      { chicken_thigh: 720, leek: 270, green_pepper: 120, lemon_juice: 24, oil: 6, salt: 4.5 }
    steps:
      - Cut the chicken, leeks and pepper into 3 cm pieces and thread them tightly onto skewers.
      - Brush with the oil and salt evenly from a height.
      - Grill for 10 minutes, turning often, until browned and cooked through, and add the lemon juice.

  - id: seared-tuna-rice-bowl
    title: Seared tuna rice bowl
    illustration: sushi
    slots: [lunch, dinner]
    minutes: 15
    servings: 2
    sideIds: [short-grain-rice, brown-rice]
    ingredients:
      {
        tuna_steak: 300,
        avocado: 100,
        cucumber: 150,
        tamari: 22,
        rice_vinegar: 12,
        sesame_seeds: 6,
        oil: 5,
      }
    steps:
      - Sear the tuna in the very hot oil for 1 minute a side, or longer to cook it through.
      - Slice it with the avocado and cucumber.
      - Fan out in bowls and dress with the tamari, vinegar and sesame seeds.

  - id: salmon-baked-in-foil-with-mushrooms
    title: Salmon baked in foil with mushrooms
    illustration: fish
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, brown-rice]
    ingredients: { salmon: 560, shiitake: 240, cabbage: 300, onion: 110, lemon_juice: 36, salt: 4 }
    steps:
      - Divide the sliced cabbage and onion between four sheets of foil.
      - Top with the salted salmon and the mushrooms and seal tightly.
      - Bake at 210°C (410°F) for 16 minutes, until the parcels puff, and add the lemon juice.

  - id: tofu-steak-with-sesame-spinach
    title: Tofu steak with sesame spinach
    illustration: bento_box
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, brown-rice, sesame-bok-choy]
    ingredients:
      {
        tofu: 720,
        spinach: 400,
        tamari: 48,
        sugar: 14,
        cornstarch: 16,
        sesame_seeds: 12,
        oil: 8,
        water: 50,
      }
    steps:
      - Blanch the spinach for 45 seconds, squeeze it and toss with the crushed sesame seeds and a spoonful of the tamari.
      - Dust slabs of tofu with the cornstarch and fry in the oil for 4 minutes a side.
      - Add the sugar, water and remaining tamari and turn for 1 minute, until glazed.

  - id: soy-soboro-with-peas
    title: Soy soboro with peas
    illustration: bento_box
    slots: [lunch, dinner]
    minutes: 20
    servings: 4
    storage: freezer
    sideIds: [short-grain-rice, brown-rice, sesame-bok-choy]
    ingredients:
      {
        soy_mince: 210,
        peas: 240,
        green_beans: 200,
        tamari: 55,
        sugar: 18,
        sesame_oil: 22,
        water: 480,
      }
    steps:
      - Soak the mince in the boiling water for 8 minutes, and boil the peas and sliced beans for 3.
      - Fry the undrained mince in the sesame oil with the tamari and sugar.
      - Stir with chopsticks for 7 minutes, until dry and finely crumbled, and serve in stripes with the greens.

  - id: cold-soba-with-edamame-and-tofu
    title: Cold soba with edamame and tofu
    illustration: steaming_bowl
    slots: [lunch]
    minutes: 15
    servings: 2
    storage: fridge
    ingredients:
      {
        soba: 110,
        tofu: 220,
        edamame: 140,
        cucumber: 120,
        soy_sauce: 30,
        rice_vinegar: 15,
        sugar: 5,
        nori: 2,
      }
    steps:
      - Boil the soba and edamame together for 4 minutes and rub under cold water to remove the starch.
      - Stir the soy sauce, vinegar and sugar until dissolved.
      - Toss with the noodles, diced tofu and cucumber and snip the nori over.

  - id: tofu-and-vegetable-miso-hot-pot
    title: Tofu and vegetable miso hot pot
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice]
    ingredients:
      { tofu: 680, napa_cabbage: 500, shiitake: 200, leek: 180, carrot: 120, miso: 85, water: 1200 }
    steps:
      - Simmer the sliced mushrooms and carrots in the water for 8 minutes to make a broth.
      - Arrange the cabbage, leeks and tofu in the pot, cover and cook for 7 minutes.
      - Turn off the heat and dissolve the miso into the broth through a ladle.

  - id: shrimp-okonomiyaki
    title: Shrimp okonomiyaki
    illustration: pancakes
    slots: [lunch, dinner]
    minutes: 25
    servings: 2
    ingredients:
      {
        cabbage: 320,
        shrimp: 220,
        egg: 150,
        flour: 80,
        dashi: 90,
        scallion: 30,
        ketchup: 24,
        worcestershire: 12,
        oil: 8,
      }
    steps:
      - Whisk the flour, dashi and eggs and fold in the finely chopped cabbage, scallions and shrimp.
      - Pat into two thick rounds in the oil, cover and cook on medium for 6 minutes a side, until firm.
      - Brush with the ketchup mixed with the Worcestershire sauce.

  - id: simmered-pumpkin-with-adzuki-beans
    title: Simmered pumpkin with adzuki beans
    illustration: beans
    slots: [lunch, dinner]
    minutes: 75
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, brown-rice]
    ingredients:
      { adzuki_beans: 300, pumpkin: 600, sesame_seeds: 24, sugar: 8, water: 1300, salt: 4.5 }
    steps:
      - Boil the beans hard for 10 minutes in the water, then simmer for 40, until almost soft.
      - Lay the pumpkin chunks on top with the sugar and salt, cover and cook for 15 minutes.
      - Boil off any liquid and sprinkle with the toasted sesame seeds.

  - id: grilled-salmon-breakfast
    title: Grilled salmon breakfast
    illustration: fish
    slots: [breakfast]
    minutes: 20
    servings: 2
    sideIds: [short-grain-rice]
    ingredients: { salmon: 220, spinach: 200, sesame_seeds: 4, salt: 1.5 }
    steps:
      - Salt the salmon, leave for 10 minutes and blot dry.
      - Broil for 7 minutes, until the edges crisp.
      - Blanch the spinach for 45 seconds, squeeze into a log, slice and sprinkle with the sesame seeds.

  - id: tamagoyaki
    title: Tamagoyaki
    illustration: egg
    slots: [breakfast]
    minutes: 12
    servings: 2
    storage: fridge
    sideIds: [short-grain-rice]
    ingredients: { egg: 200, egg_white: 200, cucumber: 150, sugar: 6, oil: 6, salt: 1.5 }
    steps:
      - Beat the eggs and whites with the sugar and salt.
      - Cook a thin layer in a lightly oiled pan for 40 seconds and roll it to one side.
      - Repeat, rolling each layer around the last, then slice and serve with the cucumber.

  - id: miso-soup-with-tofu-and-edamame
    title: Miso soup with tofu and edamame
    illustration: steaming_bowl
    slots: [breakfast]
    minutes: 10
    servings: 2
    sideIds: [short-grain-rice]
    ingredients: { tofu: 260, edamame: 120, dried_wakame: 3, miso: 36, water: 600 }
    steps:
      - Simmer the edamame in the water for 4 minutes.
      - Add the diced tofu and wakame for 2 minutes.
      - Take off the heat and whisk in the miso; boiling dulls it.

  - id: natto-breakfast-bowl
    title: Natto breakfast bowl
    illustration: rice_ball
    slots: [breakfast]
    minutes: 5
    servings: 2
    sideIds: [short-grain-rice, brown-rice]
    ingredients: { natto: 180, cucumber: 120, tamari: 10, mustard: 5, nori: 2 }
    steps:
      - Whip the natto with chopsticks for 30 seconds, until pale and stringy.
      - Stir in the tamari and mustard.
      - Top with the diced cucumber and shredded nori.

  - id: salted-edamame
    title: Salted edamame
    illustration: pea_pod
    slots: [snack]
    minutes: 7
    servings: 1
    storage: fridge
    ingredients: { edamame: 150, salt: 0.5 }
    steps:
      - Drop the frozen beans into boiling water.
      - Cook for 4 minutes, until bright and tender.
      - Drain and toss with the salt.

  - id: lentil-dry-curry
    title: Japanese dry curry with lentils
    illustration: curry_rice
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: freezer
    sideIds: [short-grain-rice, steamed-broccoli]
    ingredients:
      {
        lentils: 370,
        water: 950,
        green_pepper: 240,
        peas: 200,
        apple: 90,
        tomato_paste: 50,
        garam_masala: 6,
        turmeric: 3,
        cumin: 3,
        oil: 16,
        salt: 5,
      }
    steps:
      - Fry the minced peppers in the oil for 4 minutes and toast the three spices with them.
      - Add the grated apple, tomato paste, lentils and water and cook uncovered for 28 minutes.
      - Stir in the peas and salt and keep stirring until a spoon leaves a dry trail.

  - id: sesame-nabe-with-white-beans
    title: Sesame hot pot with white beans
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, sesame-bok-choy]
    ingredients:
      {
        white_beans: 1100,
        napa_cabbage: 600,
        spinach: 250,
        tahini: 60,
        dried_wakame: 8,
        water: 900,
        ground_ginger: 2,
        rice_vinegar: 15,
        salt: 3,
      }
    steps:
      - Steep the wakame in the hot water for 5 minutes, then whisk a ladleful into the tahini, ginger and salt.
      - Pack the cabbage and drained beans into the pot and simmer for 12 minutes.
      - Stir in the sesame cream and vinegar, lay the spinach on top and heat for 2 minutes without boiling.

  - id: chickpea-okonomiyaki
    title: Chickpea flour okonomiyaki
    illustration: pancakes
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [steamed-broccoli, sesame-bok-choy]
    ingredients:
      {
        chickpea_flour: 360,
        water: 420,
        cabbage: 600,
        nori: 5,
        baking_powder: 8,
        tomato_paste: 50,
        rice_vinegar: 20,
        maple_syrup: 15,
        oil: 20,
        salt: 4,
      }
    steps:
      - Whisk the flour, baking powder, salt and water, rest for 10 minutes and fold in the finely cut cabbage.
      - Cook four thick cakes in the oil under a lid, 6 minutes a side, until set right through.
      - Brush with the tomato paste loosened with the vinegar and syrup, and crumble the nori on top.

  - id: adzuki-bowl-with-goma-ae
    title: Adzuki beans with sesame spinach
    illustration: bento_box
    slots: [lunch, dinner]
    minutes: 65
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, steamed-broccoli]
    ingredients:
      {
        adzuki_beans: 380,
        water: 1400,
        spinach: 600,
        snow_peas: 200,
        sesame_seeds: 45,
        sugar: 8,
        rice_vinegar: 15,
        salt: 4,
      }
    steps:
      - Simmer the adzuki beans in the water for 55 minutes, until tender, then drain and toss with half the salt.
      - Blanch the snow peas and spinach for a minute, chill them in cold water and wring the spinach dry.
      - Grind the toasted sesame with the sugar, vinegar and remaining salt, dress the greens and serve them beside the beans.
