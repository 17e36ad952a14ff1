cuisine: korean
recipes:
  - id: beef-bulgogi
    title: Beef bulgogi
    illustration: cut_of_meat
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, brown-rice, sesame-bok-choy]
    ingredients:
      {
        beef_sirloin: 660,
        pear: 120,
        onion: 160,
        lettuce: 160,
        garlic: 12,
        tamari: 48,
        sugar: 12,
        sesame_oil: 16,
      }
    steps:
      - Grate the pear and garlic, mix with the tamari, sugar and sesame oil and marinate the thinly sliced beef for 20 minutes.
      - Sear with the sliced onion in a very hot pan, in batches, for 3 minutes each, until caramelized.
      - Wrap in the lettuce leaves to eat.

  - id: dak-galbi
    title: Dak galbi
    illustration: shallow_pan_of_food
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, sesame-bok-choy]
    ingredients:
      {
        chicken_thigh: 680,
        cabbage: 400,
        sweet_potato: 200,
        gochujang: 60,
        gochugaru: 8,
        garlic: 12,
        soy_sauce: 24,
        oil: 10,
        water: 100,
      }
    steps:
      - Coat bite-size chicken with the gochujang, gochugaru, crushed garlic and soy sauce.
      - Spread the chopped cabbage and thin sweet potato sticks in the oiled pan and lay the chicken on top with the water.
      - Cover for 8 minutes, then stir-fry for 8 more, until the chicken is cooked and the sauce sticks.

  - id: beef-bibimbap
    title: Beef bibimbap
    illustration: bowl_with_spoon
    slots: [lunch, dinner]
    minutes: 30
    servings: 2
    sideIds: [short-grain-rice, brown-rice]
    ingredients:
      {
        ground_beef: 220,
        egg: 100,
        spinach: 160,
        bean_sprouts: 140,
        carrot: 60,
        gochujang: 30,
        soy_sauce: 14,
        sesame_oil: 6,
      }
    steps:
      - Blanch the sprouts for 2 minutes and the spinach for 30 seconds, squeeze dry and season with half the sesame oil.
      - Stir-fry the carrot matchsticks for 1 minute, then the beef with the soy sauce for 5.
      - Fry the eggs in the remaining oil, arrange everything in wedges and mix with the gochujang at the table.

  - id: tofu-bibimbap
    title: Tofu bibimbap
    illustration: bowl_with_spoon
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, brown-rice]
    ingredients:
      {
        tofu: 680,
        spinach: 300,
        bean_sprouts: 280,
        zucchini: 200,
        tamari: 45,
        gochugaru: 7,
        sugar: 10,
        rice_vinegar: 15,
        sesame_oil: 12,
      }
    steps:
      - Blanch the sprouts for 2 minutes and the spinach for 30 seconds and squeeze dry.
      - Fry the sliced zucchini for 2 minutes and the tofu strips for 8 in the sesame oil, until golden.
      - Stir the tamari, gochugaru, sugar and vinegar into a sauce and serve over everything, arranged in wedges.

  - id: kimchi-stew-with-pork
    title: Kimchi stew with pork
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice]
    ingredients:
      {
        pork_shoulder: 440,
        kimchi: 500,
        tofu: 300,
        onion: 110,
        gochugaru: 6,
        sesame_oil: 6,
        water: 800,
      }
    steps:
      - Fry the sliced pork and chopped kimchi in the sesame oil for 6 minutes, until the kimchi turns translucent.
      - Add the sliced onion, gochugaru and water and simmer for 20 minutes.
      - Lay in slices of tofu and cook for 5 minutes.

  - id: soft-tofu-stew-with-shrimp
    title: Soft tofu stew with shrimp
    illustration: steaming_bowl
    slots: [lunch, dinner]
    minutes: 20
    servings: 2
    sideIds: [short-grain-rice]
    ingredients:
      {
        soft_tofu: 400,
        shrimp: 200,
        egg: 100,
        zucchini: 100,
        garlic: 6,
        gochugaru: 7,
        tamari: 22,
        sesame_oil: 5,
        water: 350,
      }
    steps:
      - Warm the gochugaru and garlic in the sesame oil for 1 minute, without letting it darken.
      - Add the water, tamari and sliced zucchini, boil for 4 minutes and spoon in the tofu in large pieces.
      - Add the shrimp, crack in the eggs and simmer for 4 minutes, until the whites set.

  - id: doenjang-stew
    title: Doenjang stew
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, brown-rice]
    ingredients:
      {
        tofu: 660,
        zucchini: 400,
        shiitake: 160,
        onion: 110,
        green_chili: 10,
        doenjang: 90,
        garlic: 9,
        water: 1000,
      }
    steps:
      - Dissolve the doenjang in the water and simmer with the sliced mushrooms and onion for 8 minutes.
      - Add the zucchini half-moons and garlic for 5 minutes.
      - Add the cubed tofu and sliced chilies and boil for 3 minutes more.

  - id: spicy-braised-tofu
    title: Spicy braised tofu
    illustration: hot_pepper
    slots: [lunch, dinner]
    minutes: 20
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, brown-rice, sesame-bok-choy]
    ingredients:
      {
        tofu: 760,
        green_pepper: 120,
        tamari: 48,
        gochugaru: 8,
        sugar: 8,
        sesame_seeds: 6,
        oil: 8,
        water: 160,
      }
    steps:
      - Fry 1 cm slices of tofu in the oil for 4 minutes a side.
      - Mix the tamari, gochugaru, sugar, water and minced pepper and spoon over.
      - Simmer for 5 minutes, basting, until almost dry, and sprinkle with the sesame seeds.

  - id: japchae-with-beef
    title: Japchae with beef
    illustration: spaghetti
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: fridge
    ingredients:
      {
        beef_sirloin: 520,
        glass_noodles: 200,
        spinach: 240,
        carrot: 120,
        shiitake: 160,
        onion: 110,
        tamari: 60,
        sugar: 16,
        sesame_oil: 24,
      }
    steps:
      - Boil the noodles for 6 minutes, adding the spinach at the end, rinse and snip them.
      - Stir-fry the sliced onion, carrots and mushrooms in half the sesame oil for 4 minutes, then the beef strips for 2.
      - Toss everything over the heat with the tamari, sugar and remaining oil for 2 minutes, until absorbed.

  - id: dak-gomtang
    title: Dak gomtang
    illustration: steaming_bowl
    slots: [lunch, dinner]
    minutes: 50
    servings: 4
    storage: freezer
    sideIds: [short-grain-rice]
    ingredients:
      {
        chicken_thigh: 760,
        daikon: 300,
        garlic: 30,
        ginger: 15,
        scallion: 80,
        black_pepper: 1,
        water: 1700,
        salt: 6,
      }
    steps:
      - Simmer the chicken with the water, whole garlic, ginger and sliced daikon for 35 minutes, skimming.
      - Shred the meat and toss it with the pepper and half the salt.
      - Season the broth with the rest and ladle over the chicken and plenty of sliced scallions.

  - id: braised-cod-with-radish
    title: Braised cod with radish
    illustration: fish
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, brown-rice]
    ingredients:
      {
        cod: 760,
        daikon: 500,
        onion: 110,
        garlic: 12,
        gochugaru: 10,
        fish_sauce: 36,
        sugar: 10,
        sesame_oil: 18,
        water: 400,
      }
    steps:
      - Simmer thick slices of daikon in the water for 12 minutes.
      - Lay the cod and sliced onion on top and spread with the garlic, gochugaru, fish sauce, sugar and sesame oil mixed to a paste.
      - Braise for 12 minutes, basting, until the daikon is translucent.

  - id: spicy-pork-stir-fry
    title: Spicy pork stir-fry
    illustration: meat_on_bone
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, sesame-bok-choy]
    ingredients:
      {
        pork_tenderloin: 680,
        onion: 160,
        cabbage: 240,
        gochujang: 60,
        gochugaru: 6,
        garlic: 12,
        soy_sauce: 20,
        oil: 20,
      }
    steps:
      - Slice the pork thinly and massage with the gochujang, gochugaru, garlic and soy sauce. Leave for 10 minutes.
      - Stir-fry the sliced onion and cabbage in the oil for 3 minutes.
      - Add the pork and cook on high for 5 minutes, until the edges char.

  - id: jjimdak
    title: Jjimdak
    illustration: poultry_leg
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, sesame-bok-choy]
    ingredients:
      {
        chicken_breast: 680,
        potato: 300,
        carrot: 120,
        onion: 110,
        garlic: 15,
        soy_sauce: 75,
        brown_sugar: 20,
        red_chili: 10,
        sesame_oil: 20,
        water: 500,
      }
    steps:
      - Boil the chunks of potato and carrot in the water with the soy sauce, sugar, garlic and chili for 12 minutes.
      - Add large pieces of chicken and the onion and simmer for 12 minutes.
      - Reduce on high for 4 minutes, until dark and glossy, and stir in the sesame oil.

  - id: spicy-squid-stir-fry
    title: Spicy squid stir-fry
    illustration: squid
    slots: [dinner]
    minutes: 20
    servings: 2
    sideIds: [short-grain-rice]
    ingredients:
      {
        squid: 420,
        onion: 110,
        zucchini: 150,
        garlic: 9,
        gochugaru: 9,
        tamari: 22,
        sugar: 6,
        oil: 12,
      }
    steps:
      - Score the squid in a crosshatch, cut into strips and mix with the garlic, gochugaru, tamari and sugar.
      - Stir-fry the sliced onion and zucchini in the oil for 3 minutes.
      - Add the squid for 2 minutes, just until it curls; any longer and it toughens.

  - id: mung-bean-pancakes
    title: Mung bean pancakes
    illustration: pancakes
    slots: [lunch, dinner]
    minutes: 270
    servings: 4
    storage: freezer
    sideIds: [sesame-bok-choy]
    ingredients:
      {
        moong_dal: 340,
        bean_sprouts: 240,
        napa_cabbage: 200,
        gochugaru: 4,
        rice_vinegar: 30,
        oil: 32,
        water: 300,
        salt: 5,
      }
    steps:
      - Soak the beans for at least 4 hours, drain and blend with the water and salt to a coarse batter.
      - Fold in the chopped sprouts and cabbage.
      - Fry 12 pancakes in the oil for 4 minutes a side, until crisp, and dip in the vinegar mixed with the gochugaru.

  - id: tuna-gimbap
    title: Tuna gimbap
    illustration: sushi
    slots: [lunch]
    minutes: 45
    servings: 2
    ingredients:
      {
        short_grain_rice: 120,
        canned_tuna: 230,
        egg: 100,
        carrot: 60,
        cucumber: 100,
        nori: 10,
        sesame_oil: 10,
        water: 170,
        salt: 2,
      }
    steps:
      - Cook the rice in the water, covered, for 12 minutes, rest for 10 and season with the salt and most of the sesame oil.
      - Cook the eggs as a thin omelet in the remaining oil and cut it, the carrot and cucumber into strips.
      - Spread the rice over four sheets of nori, line up the fillings and drained tuna, roll tightly and slice.

  - id: korean-steamed-eggs
    title: Korean steamed eggs
    illustration: custard
    slots: [breakfast]
    minutes: 12
    servings: 2
    sideIds: [short-grain-rice]
    ingredients:
      { egg: 200, egg_white: 200, scallion: 20, carrot: 30, sesame_oil: 3, water: 180, salt: 2 }
    steps:
      - Whisk the eggs, whites, water and salt with the minced scallions and carrot.
      - Stir in a small pot over medium heat for 4 minutes, until mostly curdled.
      - Cover with a bowl, cook on low for 3 minutes, until risen, and add the sesame oil.

  - id: seaweed-soup-with-beef
    title: Seaweed soup with beef
    illustration: steaming_bowl
    slots: [breakfast, lunch]
    minutes: 35
    servings: 4
    storage: freezer
    sideIds: [short-grain-rice]
    ingredients:
      { flank_steak: 500, dried_wakame: 24, garlic: 9, fish_sauce: 30, sesame_oil: 12, water: 1500 }
    steps:
      - Soak the wakame in cold water for 10 minutes, then rinse, squeeze and chop it.
      - Fry small slices of beef in the sesame oil for 3 minutes.
      - Add the soaked seaweed and the garlic and stir for 2 minutes.
      - Add the water and fish sauce and simmer for 25 minutes, until the broth turns milky.

  - id: korean-street-toast
    title: Korean street toast
    illustration: sandwich
    slots: [breakfast]
    minutes: 12
    servings: 2
    ingredients:
      { white_bread: 116, egg: 200, cabbage: 120, carrot: 40, ketchup: 20, oil: 6, salt: 0.6 }
    steps:
      - Beat the eggs and salt with the finely shredded cabbage and carrot.
      - Fry as two bread-size patties in the oil for 3 minutes a side.
      - Toast the bread in the same pan and sandwich with the ketchup.

  - id: tofu-and-zucchini-porridge
    title: Tofu and zucchini porridge
    illustration: bowl_with_spoon
    slots: [breakfast]
    minutes: 35
    servings: 2
    storage: fridge
    ingredients:
      {
        short_grain_rice: 70,
        tofu: 300,
        zucchini: 200,
        sesame_oil: 4,
        nori: 2,
        water: 750,
        salt: 2,
      }
    steps:
      - Stir the rinsed rice in the sesame oil for 2 minutes, until translucent.
      - Add the water and simmer for 22 minutes, stirring often.
      - Add the minced zucchini, crumbled tofu and salt, cook for 6 minutes and top with the crushed nori.

  - id: lentil-bibimbap
    title: Lentil bibimbap
    illustration: bento_box
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: fridge
    sideIds: [short-grain-rice, brown-rice]
    ingredients:
      {
        lentils: 340,
        water: 850,
        spinach: 400,
        bean_sprouts: 300,
        zucchini: 300,
        gochugaru: 8,
        rice_vinegar: 20,
        maple_syrup: 15,
        sesame_seeds: 12,
        sesame_oil: 16,
        salt: 5,
      }
    steps:
      - Boil the lentils in the water for 22 minutes and drain them well.
      - Blanch the sprouts, spinach and zucchini matchsticks in turn, and season each with a little of the salt and sesame oil.
      - Mix the gochugaru, vinegar, syrup and the rest of the salt and oil, and coat the lentils in it.
      - Arrange everything in separate heaps and sprinkle with the sesame.

  - id: gochugaru-braised-beans
    title: Gochugaru-braised kidney beans
    illustration: beans
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: freezer
    sideIds: [short-grain-rice, sesame-bok-choy]
    ingredients:
      {
        kidney_beans: 1200,
        zucchini: 400,
        green_chili: 20,
        water: 350,
        gochugaru: 10,
        maple_syrup: 15,
        sesame_seeds: 15,
        sesame_oil: 14,
        salt: 2,
      }
    steps:
      - Stir the gochugaru into the warm sesame oil until the oil turns red.
      - Add the drained beans, half-moons of zucchini, syrup, salt and water and braise for 18 minutes.
      - When only a glaze is left, toss in the sliced chilies and sesame seeds.

  - id: nokdu-juk
    title: Nokdu-juk with spinach
    illustration: bowl_with_spoon
    slots: [breakfast, lunch, dinner]
    minutes: 45
    servings: 4
    storage: freezer
    sideIds: [sesame-bok-choy, steamed-broccoli]
    ingredients:
      {
        moong_dal: 360,
        short_grain_rice: 60,
        water: 1900,
        spinach: 300,
        nori: 5,
        sesame_oil: 14,
        salt: 5,
      }
    steps:
      - Turn the rinsed rice and split mung beans in the sesame oil for 2 minutes.
      - Pour on the water and cook on low for 35 minutes, scraping the bottom as the porridge thickens.
      - Stir in the chopped spinach and salt and serve with shreds of nori.

  - id: napa-cabbage-and-white-bean-jjigae
    title: Cabbage and white bean jjigae
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: freezer
    sideIds: [short-grain-rice, steamed-broccoli]
    ingredients:
      {
        white_beans: 1150,
        napa_cabbage: 600,
        bean_sprouts: 200,
        hemp_seeds: 50,
        water: 800,
        gochugaru: 10,
        rice_vinegar: 25,
        sesame_oil: 12,
        salt: 3,
      }
    steps:
      - Fry the chopped cabbage with the gochugaru and salt in the sesame oil until limp and red.
      - Blend the hemp seeds with half the drained beans and the water, and pour it over the cabbage.
      - Add the whole beans and sprouts, bubble for 15 minutes and stir in the vinegar.
