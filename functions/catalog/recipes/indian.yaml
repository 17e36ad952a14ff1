cuisine: indian
recipes:
  - id: masoor-dal
    title: Masoor dal
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: freezer
    sideIds: [basmati-rice, roti, cucumber-raita]
    ingredients:
      {
        red_lentils: 280,
        water: 1000,
        onion: 110,
        tomato: 240,
        garlic: 12,
        cumin: 4,
        turmeric: 3,
        oil: 18,
        salt: 4.5,
      }
    steps:
      - Simmer the rinsed lentils with the water and turmeric for 20 minutes, skimming the foam, until they collapse.
      - Crackle the cumin in the oil, add the chopped onion and garlic and fry for 7 minutes, until brown at the edges.
      - Add the chopped tomatoes and salt and cook for 5 minutes, until jammy.
      - Stir into the dal and simmer for 2 minutes.

  - id: chicken-tikka-masala
    title: Chicken tikka masala
    illustration: curry_rice
    slots: [lunch, dinner]
    minutes: 45
    servings: 4
    storage: freezer
    sideIds: [basmati-rice, roti, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        chicken_breast: 640,
        yogurt: 180,
        onion: 220,
        canned_tomato: 400,
        garlic: 12,
        ginger: 20,
        garam_masala: 8,
        paprika: 5,
        oil: 20,
        salt: 4.5,
      }
    steps:
      - Coat the cubed chicken in half the yogurt, half the spices and the salt and leave for 15 minutes.
      - Brown the chopped onions in the oil for 10 minutes, add the grated garlic, ginger and remaining spices, then the tomatoes, and simmer for 10 minutes.
      - Broil the chicken for 8 minutes, turning once, until charred in spots.
      - Blend the sauce with the remaining yogurt and simmer the chicken in it gently for 4 minutes.

  - id: home-style-chicken-curry
    title: Home-style chicken curry
    illustration: curry_rice
    slots: [lunch, dinner]
    minutes: 45
    servings: 4
    storage: freezer
    sideIds: [basmati-rice, roti, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        chicken_thigh: 680,
        onion: 220,
        tomato: 240,
        garlic: 12,
        ginger: 20,
        coriander: 6,
        turmeric: 3,
        garam_masala: 4,
        oil: 18,
        water: 250,
        salt: 4.5,
      }
    steps:
      - Fry the sliced onions in the oil for 12 minutes, until deep brown.
      - Add the grated garlic and ginger, coriander, turmeric and chopped tomatoes and cook until the oil separates, about 6 minutes.
      - Turn the chicken pieces in the masala for 4 minutes, add the water and salt, cover and simmer for 18 minutes.
      - Finish with the garam masala.

  - id: tandoori-chicken
    title: Tandoori chicken
    illustration: poultry_leg
    slots: [lunch, dinner]
    minutes: 50
    servings: 4
    storage: fridge
    sideIds: [basmati-rice, roti, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        chicken_breast: 700,
        greek_yogurt: 160,
        red_onion: 110,
        lemon_juice: 30,
        garlic: 12,
        ginger: 15,
        garam_masala: 6,
        paprika: 7,
        oil: 16,
        salt: 4.5,
      }
    steps:
      - Slash the chicken and rub it with the lemon juice and salt.
      - Mix the yogurt, oil, grated garlic and ginger and the spices, coat the chicken and chill for 25 minutes.
      - Roast on a rack with the onion wedges at 240°C (465°F) for 18 minutes, until charred and 74°C (165°F) inside.

  - id: chana-masala
    title: Chana masala
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: freezer
    sideIds: [basmati-rice, roti, cucumber-raita]
    ingredients:
      {
        chickpeas: 750,
        onion: 220,
        canned_tomato: 400,
        ginger: 20,
        garlic: 9,
        cumin: 4,
        garam_masala: 6,
        lemon_juice: 20,
        oil: 18,
        water: 200,
        salt: 3.5,
      }
    steps:
      - Sizzle the cumin in the oil and fry the chopped onions for 10 minutes, until golden.
      - Add the grated ginger and garlic, garam masala and tomatoes and cook for 8 minutes, until thick.
      - Add the drained chickpeas, water and salt and simmer for 12 minutes, crushing a few.
      - Sharpen with the lemon juice.

  - id: palak-paneer
    title: Palak paneer
    illustration: leafy_green
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [roti, basmati-rice]
    ingredients:
      {
        paneer: 320,
        spinach: 600,
        onion: 110,
        greek_yogurt: 200,
        garlic: 12,
        ginger: 15,
        cumin: 3,
        garam_masala: 3,
        oil: 10,
        salt: 3,
      }
    steps:
      - Blanch the spinach for 1 minute, cool it in cold water and blend with the yogurt.
      - Fry the cumin and chopped onion in the oil for 7 minutes, then the grated garlic and ginger for 1 minute.
      - Add the purée, salt and cubed paneer and warm for 4 minutes without boiling, so that it stays green.
      - Dust with the garam masala.

  - id: rajma
    title: Rajma
    illustration: beans
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: freezer
    sideIds: [basmati-rice, brown-rice, cucumber-raita]
    ingredients:
      {
        kidney_beans: 780,
        onion: 220,
        canned_tomato: 400,
        garlic: 12,
        ginger: 15,
        coriander: 5,
        garam_masala: 4,
        oil: 16,
        water: 300,
        salt: 3,
      }
    steps:
      - Cook the finely chopped onions in the oil for 10 minutes, until browned.
      - Add the grated garlic and ginger, coriander and tomatoes and fry for 7 minutes, until glossy.
      - Add the drained beans, water and salt and simmer for 15 minutes, mashing a ladleful to thicken.
      - Stir in the garam masala.

  - id: moong-dal-khichdi
    title: Moong dal khichdi
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: fridge
    sideIds: [cucumber-raita, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        moong_dal: 220,
        basmati_rice: 140,
        peas: 160,
        cumin: 4,
        turmeric: 3,
        ghee: 20,
        water: 1400,
        salt: 5,
      }
    steps:
      - Rinse the dal and rice together and drain.
      - Crackle the cumin in the ghee, add the turmeric, dal and rice and stir for 1 minute.
      - Add the water and salt, cover and simmer for 28 minutes, until soft enough to slump from a spoon.
      - Stir in the peas for the last 4 minutes.

  - id: gujarati-dal
    title: Gujarati dal
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 50
    servings: 4
    storage: freezer
    sideIds: [basmati-rice, roti, cucumber-raita]
    ingredients:
      {
        toor_dal: 280,
        tomato: 240,
        green_chili: 10,
        mustard_seeds: 4,
        turmeric: 3,
        brown_sugar: 12,
        lemon_juice: 25,
        oil: 16,
        water: 1300,
        salt: 4.5,
      }
    steps:
      - Simmer the rinsed dal with the water and turmeric for 40 minutes, until very soft, and whisk it smooth.
      - Pop the mustard seeds in the oil, add the slit chilies and chopped tomatoes and cook for 4 minutes.
      - 'Pour into the dal with the sugar and salt, boil for 5 minutes and add the lemon juice: it should taste sweet, sour and hot.'

  - id: soya-keema-with-peas
    title: Soya keema with peas
    illustration: shallow_pan_of_food
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: freezer
    sideIds: [roti, basmati-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        soy_mince: 220,
        peas: 240,
        tomato: 360,
        green_chili: 10,
        cumin: 4,
        coriander: 6,
        garam_masala: 4,
        oil: 26,
        water: 650,
        salt: 4.5,
      }
    steps:
      - Soak the soy mince in 500 ml of the water, boiling hot, for 10 minutes and squeeze it dry.
      - Crackle the cumin in the oil, add the chopped chilies, tomatoes and coriander and cook for 6 minutes, until pulpy.
      - Fry the mince in the masala for 4 minutes, add the peas, salt and remaining water and simmer for 6 minutes, until almost dry.
      - Stir in the garam masala and rest, covered, for 2 minutes.

  - id: tofu-tikka-with-peppers
    title: Tofu tikka with peppers
    illustration: oden
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: fridge
    sideIds: [roti, basmati-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        tofu: 700,
        green_pepper: 240,
        soy_yogurt: 140,
        chickpea_flour: 25,
        lemon_juice: 25,
        garam_masala: 6,
        paprika: 5,
        oil: 8,
        salt: 4.5,
      }
    steps:
      - Toast the chickpea flour in a dry pan for 2 minutes and whisk it with the yogurt, lemon juice, oil, spices and salt.
      - Fold in large cubes of tofu and pepper and leave for 15 minutes.
      - Thread onto skewers and broil for 12 minutes, turning twice, until blistered.

  - id: kerala-fish-curry
    title: Kerala fish curry
    illustration: fish
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [basmati-rice, brown-rice]
    ingredients:
      {
        cod: 680,
        coconut_milk: 200,
        onion: 110,
        tomato: 240,
        ginger: 20,
        tamarind: 20,
        mustard_seeds: 3,
        turmeric: 3,
        paprika: 5,
        oil: 10,
        water: 250,
        salt: 4.5,
      }
    steps:
      - Soak the tamarind in the hot water for 5 minutes and strain.
      - Pop the mustard seeds in the oil and soften the sliced onion and ginger for 6 minutes.
      - Add the ground spices, chopped tomatoes, tamarind water and salt and simmer for 8 minutes.
      - Add the coconut milk and fish chunks and poach for 5 minutes, swirling instead of stirring.

  - id: lamb-rogan-josh
    title: Lamb rogan josh
    illustration: curry_rice
    slots: [dinner]
    minutes: 90
    servings: 4
    storage: freezer
    sideIds: [basmati-rice, roti]
    ingredients:
      {
        lamb: 640,
        yogurt: 200,
        onion: 220,
        garlic: 12,
        paprika: 10,
        fennel_seeds: 4,
        cardamom: 2,
        ground_ginger: 3,
        oil: 16,
        water: 350,
        salt: 4.5,
      }
    steps:
      - Brown the lamb in the oil in two batches, 4 minutes each, and lift it out.
      - Fry the sliced onions and garlic for 8 minutes, add the spices, then beat in the yogurt a spoonful at a time.
      - Return the lamb with the water and salt, cover and simmer for 65 minutes, until it yields to a spoon.

  - id: egg-curry
    title: Egg curry
    illustration: egg
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [basmati-rice, roti]
    ingredients:
      {
        egg: 500,
        onion: 220,
        tomato: 360,
        garlic: 9,
        ginger: 15,
        turmeric: 3,
        garam_masala: 5,
        oil: 14,
        water: 250,
        salt: 4,
      }
    steps:
      - Boil the eggs for 9 minutes, cool, peel and slit them.
      - Brown the chopped onions in the oil for 9 minutes, add the grated garlic and ginger, spices and chopped tomatoes and cook for 6 minutes.
      - Add the water, salt and eggs and simmer for 6 minutes, spooning the sauce over.

  - id: lauki-chana-dal
    title: Lauki chana dal
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 55
    servings: 4
    storage: freezer
    sideIds: [roti, basmati-rice, cucumber-raita]
    ingredients:
      {
        split_peas: 260,
        bottle_gourd: 500,
        tomato: 240,
        cumin: 4,
        turmeric: 3,
        coriander: 5,
        oil: 16,
        water: 1000,
        salt: 4.5,
      }
    steps:
      - Simmer the rinsed split peas with the water and turmeric for 25 minutes.
      - Add the peeled, cubed gourd and salt and cook for 20 minutes, until the peas are soft but whole.
      - Fry the cumin, coriander and chopped tomatoes in the oil for 5 minutes and stir them in.

  - id: prawn-masala
    title: Prawn masala
    illustration: shrimp
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [basmati-rice, roti]
    ingredients:
      {
        shrimp: 640,
        onion: 220,
        tomato: 240,
        garlic: 12,
        ginger: 15,
        coriander: 5,
        turmeric: 2,
        cayenne: 2,
        lime_juice: 15,
        oil: 22,
        salt: 3.5,
      }
    steps:
      - Rub the shrimp with the turmeric and salt.
      - Fry the sliced onions in the oil for 8 minutes, add the grated garlic and ginger, remaining spices and chopped tomatoes and cook for 6 minutes, until dry.
      - Toss in the shrimp for 3 minutes, until curled and opaque, and add the lime juice.

  - id: besan-chilla-with-yogurt
    title: Besan chilla with yogurt
    illustration: flatbread
    slots: [breakfast]
    minutes: 20
    servings: 2
    ingredients:
      {
        chickpea_flour: 110,
        greek_yogurt: 240,
        tomato: 120,
        cilantro: 10,
        green_chili: 5,
        turmeric: 1,
        oil: 8,
        water: 170,
        salt: 2,
      }
    steps:
      - Whisk the flour, water, turmeric and salt into a pouring batter and stir in the finely chopped tomato, chili and cilantro.
      - Spread a quarter of it in a hot, lightly oiled pan and cook for 2 minutes a side, until lacy and golden.
      - Make three more and serve with the yogurt.

  - id: egg-bhurji-with-toast
    title: Egg bhurji with toast
    illustration: cooking
    slots: [breakfast]
    minutes: 15
    servings: 2
    ingredients:
      {
        egg: 200,
        egg_white: 130,
        onion: 55,
        tomato: 120,
        green_chili: 5,
        turmeric: 1,
        oil: 6,
        whole_wheat_bread: 96,
        salt: 1.5,
      }
    steps:
      - Soften the chopped onion and chili in the oil for 3 minutes, then the tomato and turmeric for 2.
      - Pour in the eggs and whites, beaten with the salt, and stir for 2 minutes, until just set.
      - Toast the bread and pile the eggs on top.

  - id: poha-with-peas-and-peanuts
    title: Poha with peas and peanuts
    illustration: bowl_with_spoon
    slots: [breakfast]
    minutes: 15
    servings: 2
    ingredients:
      {
        poha: 110,
        peas: 140,
        peanuts: 25,
        green_chili: 5,
        mustard_seeds: 2,
        turmeric: 1,
        lemon_juice: 15,
        oil: 8,
        salt: 2,
      }
    steps:
      - Rinse the poha in a sieve for 20 seconds and leave it to soften with the salt.
      - Pop the mustard seeds in the oil and fry the peanuts, chili, peas and turmeric for 3 minutes.
      - Fold in the poha, cover for 2 minutes and finish with the lemon juice.

  - id: moong-dal-pancakes
    title: Moong dal pancakes
    illustration: flatbread
    slots: [breakfast]
    minutes: 260
    servings: 2
    storage: fridge
    ingredients:
      { moong_dal: 160, spinach: 80, green_chili: 5, cumin: 2, oil: 8, water: 180, salt: 2 }
    steps:
      - Soak the dal for at least 4 hours, or overnight, and drain.
      - Blend with the spinach, chili, cumin, salt and water into a smooth batter; it keeps in the fridge.
      - Spread thinly in a hot, oiled pan and cook for 2 minutes a side, until the edges lift and crisp.

  - id: tofu-bhurji
    title: Tofu bhurji
    illustration: shallow_pan_of_food
    slots: [breakfast, lunch]
    minutes: 15
    servings: 2
    storage: fridge
    ingredients:
      {
        tofu: 340,
        tomato: 120,
        green_pepper: 120,
        peas: 100,
        cumin: 2,
        turmeric: 1,
        oil: 5,
        salt: 2,
      }
    steps:
      - Crackle the cumin in the oil and fry the diced pepper for 3 minutes.
      - Add the chopped tomato, peas, turmeric and salt and cook for 3 minutes.
      - Crumble in the tofu and stir for 4 minutes, until hot and evenly yellow.

  - id: vegetable-upma
    title: Vegetable upma
    illustration: bowl_with_spoon
    slots: [breakfast]
    minutes: 20
    servings: 2
    sideIds: [cucumber-raita]
    ingredients:
      {
        semolina: 110,
        peas: 100,
        green_beans: 80,
        urad_dal: 10,
        mustard_seeds: 2,
        green_chili: 5,
        oil: 10,
        water: 380,
        salt: 2,
      }
    steps:
      - Dry-roast the semolina for 4 minutes, until fragrant but pale, and tip it out.
      - Fry the mustard seeds and dal in the oil until golden, add the chopped vegetables, water and salt and boil for 4 minutes.
      - Rain in the semolina, stirring, then cover and steam on low for 3 minutes.

  - id: moong-chaat
    title: Moong chaat
    illustration: green_salad
    slots: [snack]
    minutes: 30
    servings: 2
    storage: fridge
    ingredients:
      {
        moong_dal: 80,
        tomato: 120,
        cucumber: 100,
        lemon_juice: 15,
        cumin: 1,
        water: 400,
        salt: 0.6,
      }
    steps:
      - Simmer the moong in the water for 20 minutes, until tender but whole, and drain.
      - Dice the tomato and cucumber finely.
      - Toss everything with the lemon juice, crushed cumin and salt.

  - id: mango-lassi
    title: Mango lassi
    illustration: mango
    slots: [snack]
    minutes: 5
    servings: 1
    ingredients: { greek_yogurt: 170, mango: 110, water: 80, cardamom: 0.3 }
    steps:
      - Peel and chop the mango.
      - Blend with the yogurt, ice-cold water and cardamom for 40 seconds, until frothy.
      - Pour into a tall glass.

  - id: moong-dal-with-spinach
    title: Moong dal with spinach
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: freezer
    sideIds: [basmati-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        moong_dal: 390,
        water: 1400,
        spinach: 450,
        tomato: 250,
        green_chili: 10,
        cumin: 4,
        turmeric: 2,
        lemon_juice: 30,
        oil: 14,
        salt: 4,
      }
    steps:
      - Boil the washed dal with the turmeric in the water for 22 minutes and whisk it smooth.
      - Crackle the cumin in the oil, add the slit chilies and chopped tomatoes and cook to a pulp.
      - Wilt the spinach in it, pour in the dal, add the salt and lemon and boil up once.

  - id: punjabi-dry-urad-dal
    title: Punjabi dry urad dal
    illustration: curry_rice
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: fridge
    sideIds: [basmati-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        urad_dal: 400,
        water: 1000,
        tomato: 250,
        green_pepper: 120,
        cilantro: 20,
        cumin: 4,
        turmeric: 2,
        garam_masala: 3,
        ground_ginger: 2,
        oil: 18,
        salt: 4,
      }
    steps:
      - Simmer split, skinned urad dal with the turmeric and salt in the water for 22 minutes, so the grains stay separate, and drain.
      - Fry the cumin in the oil, then the diced pepper, tomatoes and ground ginger until the oil shows.
      - Toss in the dal and garam masala, steam under a lid for 5 minutes and add the cilantro.

  - id: lobia-masala
    title: Lobia masala
    illustration: beans
    slots: [lunch, dinner]
    minutes: 55
    servings: 4
    storage: freezer
    sideIds: [basmati-rice, steamed-broccoli]
    ingredients:
      {
        dry_black_eyed_peas: 400,
        water: 1400,
        canned_tomato: 400,
        cilantro: 20,
        cumin: 4,
        coriander: 5,
        turmeric: 2,
        cayenne: 1,
        garam_masala: 3,
        oil: 18,
        salt: 4,
      }
    steps:
      - Cook the black-eyed peas in the water for 35 minutes, until soft.
      - Bloom the cumin, coriander, turmeric and cayenne in the oil, add the tomatoes and fry for 8 minutes.
      - Combine the two with the salt, simmer for 10 minutes and finish with the garam masala and cilantro.

  - id: chickpeas-in-roasted-coconut
    title: Chickpeas in roasted coconut gravy
    illustration: curry_rice
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: freezer
    sideIds: [basmati-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        chickpeas: 1000,
        desiccated_coconut: 45,
        tomato: 250,
        spinach: 250,
        water: 450,
        coriander: 7,
        fennel_seeds: 3,
        mustard_seeds: 3,
        turmeric: 2,
        cayenne: 1,
        coconut_oil: 10,
        salt: 2,
      }
    steps:
      - Stir the coconut, coriander and fennel in a dry pan until deep brown, then grind with the tomatoes.
      - Pop the mustard seeds in the oil, add the paste, turmeric and cayenne and fry for 4 minutes.
      - Add the drained chickpeas, water and salt, simmer for 15 minutes and wilt in the spinach.
