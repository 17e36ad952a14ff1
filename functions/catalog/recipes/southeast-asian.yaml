cuisine: southeast_asian
recipes:
  - id: thai-basil-chicken
    title: Thai basil chicken
    illustration: herb
    slots: [lunch, dinner]
    minutes: 15
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        chicken_breast: 680,
        green_beans: 300,
        basil: 40,
        garlic: 18,
        red_chili: 30,
        fish_sauce: 40,
        brown_sugar: 10,
        oil: 24,
      }
    steps:
      - Chop the chicken finely by hand and pound the garlic with the chilies.
      - Fry the paste in the oil for 20 seconds, then the chicken and sliced beans on high for 5 minutes.
      - Add the fish sauce and sugar, turn off the heat and wilt in the basil.

  - id: green-chicken-curry
    title: Green chicken curry
    illustration: curry_rice
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: freezer
    sideIds: [jasmine-rice, brown-rice]
    ingredients:
      {
        chicken_breast: 640,
        coconut_milk: 240,
        eggplant: 300,
        green_chili: 25,
        lemongrass: 40,
        shallot: 60,
        cilantro: 30,
        basil: 20,
        fish_sauce: 36,
        water: 300,
      }
    steps:
      - Blend the chilies, sliced lemongrass, shallots and cilantro with a splash of the water to a paste.
      - Fry it in the thick top of the coconut milk for 4 minutes, until the oil splits out.
      - Add the remaining coconut milk and water and the cubed eggplant for 8 minutes, then the sliced chicken for 6.
      - Season with the fish sauce and basil.

  - id: shrimp-pad-thai
    title: Shrimp pad Thai
    illustration: takeout_box
    slots: [lunch, dinner]
    minutes: 30
    servings: 2
    ingredients:
      {
        rice_noodles: 110,
        shrimp: 240,
        egg: 100,
        bean_sprouts: 160,
        tamarind: 20,
        fish_sauce: 24,
        brown_sugar: 14,
        peanuts: 14,
        lime_juice: 15,
        oil: 10,
        water: 60,
      }
    steps:
      - Soak the noodles in warm water for 20 minutes. Mash the tamarind with the hot water, strain and add the fish sauce and sugar.
      - Sear the shrimp in the oil for 2 minutes, push aside and scramble the eggs.
      - Add the noodles and sauce and toss for 3 minutes, until absorbed, then the sprouts. Top with the peanuts and lime.

  - id: quick-beef-pho
    title: Quick beef pho
    illustration: steaming_bowl
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    ingredients:
      {
        beef_sirloin: 560,
        rice_noodles: 240,
        beef_broth: 800,
        water: 800,
        onion: 110,
        ginger: 40,
        star_anise: 3,
        cinnamon: 2,
        fish_sauce: 20,
        bean_sprouts: 240,
        basil: 20,
        lime_juice: 30,
      }
    steps:
      - Char the halved onion and ginger in a dry pot for 5 minutes, add the broth, water and spices and simmer for 25. Strain and add the fish sauce.
      - Boil the noodles for 4 minutes and divide between bowls.
      - Poach paper-thin slices of beef in the boiling broth for 30 seconds, ladle over and add the sprouts, basil and lime.

  - id: lemongrass-chicken
    title: Lemongrass chicken
    illustration: poultry_leg
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        chicken_thigh: 700,
        lemongrass: 60,
        cucumber: 300,
        garlic: 12,
        fish_sauce: 36,
        brown_sugar: 16,
        lime_juice: 30,
        oil: 8,
      }
    steps:
      - Mince the tender part of the lemongrass with the garlic and mix with the fish sauce, sugar and oil.
      - Marinate the chicken in it for 15 minutes.
      - Grill for 6 minutes a side, until caramelized and cooked through, and serve with the sliced cucumber and lime.

  - id: chicken-adobo
    title: Chicken adobo
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 45
    servings: 4
    storage: freezer
    sideIds: [jasmine-rice, sesame-bok-choy]
    ingredients:
      {
        chicken_thigh: 740,
        garlic: 30,
        tamari: 55,
        vinegar: 100,
        bay_leaf: 0.8,
        black_pepper: 3,
        oil: 10,
        water: 200,
      }
    steps:
      - Brown the chicken in the oil for 3 minutes a side and add the smashed garlic.
      - Add everything else and boil for 2 minutes without stirring, to mellow the vinegar.
      - Cover and simmer for 22 minutes, then reduce uncovered for 8, until the sauce is syrupy.

  - id: turkey-larb
    title: Turkey larb
    illustration: green_salad
    slots: [lunch, dinner]
    minutes: 20
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, lime-cabbage-slaw]
    ingredients:
      {
        ground_turkey: 640,
        jasmine_rice: 24,
        shallot: 90,
        mint: 25,
        lettuce: 200,
        lime_juice: 60,
        fish_sauce: 40,
        chili_flakes: 3,
        water: 60,
      }
    steps:
      - Toast the raw rice in a dry pan for 6 minutes, until deep gold, and grind it coarsely.
      - Simmer the turkey in the water for 7 minutes, breaking it up, until cooked through.
      - Off the heat, toss with the rice powder, sliced shallots, lime juice, fish sauce, chili and mint. Scoop up with the lettuce.

  - id: tom-yum-with-shrimp
    title: Tom yum with shrimp
    illustration: shrimp
    slots: [lunch, dinner]
    minutes: 20
    servings: 2
    sideIds: [jasmine-rice]
    ingredients:
      {
        shrimp: 360,
        mushroom: 160,
        tomato: 120,
        lemongrass: 40,
        ginger: 15,
        red_chili: 10,
        coconut_milk: 60,
        fish_sauce: 24,
        lime_juice: 40,
        water: 700,
      }
    steps:
      - Simmer the bruised lemongrass, sliced ginger and chili in the water for 8 minutes.
      - Add the mushrooms and tomato wedges for 3 minutes, then the shrimp for 2.
      - Take off the heat and add the coconut milk, fish sauce and lime juice.

  - id: turmeric-fish-with-dill
    title: Turmeric fish with dill
    illustration: fish
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        tilapia: 720,
        dill: 45,
        scallion: 150,
        turmeric: 5,
        ginger: 15,
        fish_sauce: 30,
        lime_juice: 30,
        oil: 24,
      }
    steps:
      - Coat chunks of fish with the turmeric, grated ginger and fish sauce and leave for 10 minutes.
      - Fry in the oil for 3 minutes a side, until golden.
      - Heap on the dill and scallions in long pieces, toss for 1 minute, until wilted, and add the lime juice.

  - id: beef-rendang
    title: Beef rendang
    illustration: curry_rice
    slots: [dinner]
    minutes: 130
    servings: 4
    storage: freezer
    sideIds: [jasmine-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        stewing_beef: 700,
        coconut_milk: 200,
        desiccated_coconut: 20,
        shallot: 120,
        lemongrass: 40,
        ginger: 25,
        red_chili: 40,
        tamarind: 12,
        water: 400,
        salt: 4.5,
      }
    steps:
      - Blend the shallots, lemongrass, ginger, chilies and seeded tamarind with the water.
      - Simmer with the beef, coconut milk and salt, uncovered, for 100 minutes, until nearly dry.
      - Toast the coconut deep brown, stir it in and let the beef fry in its own oil for 10 minutes.

  - id: chicken-satay-with-peanut-sauce
    title: Chicken satay with peanut sauce
    illustration: oden
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        chicken_breast: 680,
        peanut_butter: 56,
        coconut_milk: 60,
        cucumber: 300,
        turmeric: 3,
        coriander: 5,
        brown_sugar: 14,
        lime_juice: 24,
        water: 70,
        salt: 4.5,
      }
    steps:
      - Toss strips of chicken with the coconut milk, spices and most of the salt and leave for 15 minutes.
      - Skewer and grill for 3 minutes a side, until charred and cooked through.
      - Whisk the peanut butter with the hot water, sugar, lime juice and remaining salt and serve with the cucumber.

  - id: gado-gado
    title: Gado-gado
    illustration: green_salad
    slots: [lunch, dinner]
    minutes: 25
    servings: 2
    storage: fridge
    ingredients:
      {
        tempeh: 200,
        egg: 100,
        green_beans: 160,
        cabbage: 140,
        bean_sprouts: 100,
        peanut_butter: 24,
        tamari: 16,
        lime_juice: 15,
        brown_sugar: 8,
        water: 50,
      }
    steps:
      - Boil the eggs for 9 minutes, adding the beans for the last 4 and the cabbage and sprouts for the last 1.
      - Brown slices of tempeh in a nonstick pan for 3 minutes a side.
      - Whisk the peanut butter, tamari, lime juice, sugar and hot water and pour over everything.

  - id: lemongrass-tofu
    title: Lemongrass tofu
    illustration: shallow_pan_of_food
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, brown-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        tofu: 740,
        red_pepper: 240,
        lemongrass: 60,
        red_chili: 20,
        turmeric: 2,
        basil: 20,
        sugar: 8,
        oil: 12,
        salt: 4.5,
      }
    steps:
      - Mince the lemongrass and chilies and toss with the cubed tofu, turmeric, sugar and salt.
      - Fry in the oil for 10 minutes, turning rarely, until a golden crust forms.
      - Add the sliced peppers for 3 minutes and fold in the basil.

  - id: sweet-soy-tempeh-with-green-beans
    title: Sweet soy tempeh with green beans
    illustration: pea_pod
    slots: [lunch, dinner]
    minutes: 20
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        tempeh: 560,
        green_beans: 400,
        red_chili: 20,
        tamari: 45,
        brown_sugar: 20,
        lime_juice: 15,
        oil: 10,
        water: 80,
      }
    steps:
      - Cut the tempeh into matchsticks and fry in the oil for 7 minutes, until crisp.
      - Add the sliced beans, chilies and water and cook for 4 minutes.
      - Add the tamari and sugar, toss until sticky and finish with the lime juice.

  - id: ginisang-munggo
    title: Ginisang munggo
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 50
    servings: 4
    storage: freezer
    sideIds: [jasmine-rice, brown-rice]
    ingredients:
      { moong_dal: 320, tomato: 360, spinach: 250, black_pepper: 1, oil: 22, water: 1500, salt: 5 }
    steps:
      - Simmer the mung beans in the water for 35 minutes, until they burst.
      - Fry the chopped tomatoes in the oil for 6 minutes, crushing them to a sauce.
      - Add to the beans with the salt and pepper, simmer for 5 minutes and wilt in the spinach.

  - id: yellow-curry-with-tofu-and-pumpkin
    title: Yellow curry with tofu and pumpkin
    illustration: curry_rice
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, brown-rice]
    ingredients:
      {
        tofu: 640,
        pumpkin: 450,
        coconut_milk: 160,
        lemongrass: 40,
        red_chili: 20,
        turmeric: 4,
        coriander: 5,
        lime_juice: 24,
        water: 400,
        salt: 5,
      }
    steps:
      - Pound the lemongrass, chilies and spices to a paste and fry it in a third of the coconut milk for 3 minutes.
      - Add the rest with the water, salt and pumpkin chunks and simmer for 12 minutes.
      - Add the cubed tofu for 5 minutes and sharpen with the lime juice.

  - id: shrimp-summer-rolls
    title: Shrimp summer rolls
    illustration: burrito
    slots: [lunch]
    minutes: 25
    servings: 2
    ingredients:
      {
        rice_paper: 72,
        shrimp: 280,
        lettuce: 80,
        cucumber: 120,
        mint: 12,
        peanut_butter: 24,
        hoisin: 24,
        water: 40,
      }
    steps:
      - Poach the shrimp for 2 minutes, cool and halve them lengthwise.
      - Dip each wrapper in warm water for 5 seconds, fill with lettuce, cucumber sticks, mint and shrimp and roll tightly.
      - Whisk the peanut butter, hoisin and water for dipping.

  - id: thai-rice-soup-with-chicken
    title: Thai rice soup with chicken
    illustration: steaming_bowl
    slots: [breakfast]
    minutes: 25
    servings: 2
    storage: fridge
    ingredients:
      {
        chicken_breast: 260,
        jasmine_rice: 90,
        ginger: 10,
        garlic: 9,
        celery: 40,
        fish_sauce: 18,
        white_pepper: 1,
        oil: 8,
        water: 900,
      }
    steps:
      - Fry the chopped garlic in the oil for 2 minutes, until golden, and set aside.
      - Boil the rice and shredded ginger in the water for 14 minutes, add the minced chicken in small lumps and cook for 5.
      - Season with the fish sauce and pepper and top with sliced celery and the garlic oil.

  - id: thai-omelet
    title: Thai omelet
    illustration: cooking
    slots: [breakfast]
    minutes: 10
    servings: 2
    sideIds: [jasmine-rice]
    ingredients:
      { egg: 200, egg_white: 200, tomato: 120, scallion: 20, lime_juice: 5, oil: 10, salt: 1.5 }
    steps:
      - Beat the eggs, whites, lime juice and salt until very frothy and add the chopped tomato and scallions.
      - Pour half into half the smoking oil and cook for 1 minute a side, until puffed and browned.
      - Repeat for the second omelet.

  - id: mango-and-coconut-chia-pudding
    title: Mango and coconut chia pudding
    illustration: mango
    slots: [breakfast]
    minutes: 245
    servings: 2
    storage: fridge
    ingredients:
      { chia_seeds: 40, soy_milk: 400, soy_protein: 40, mango: 260, desiccated_coconut: 8 }
    steps:
      - Whisk the soy milk with the protein powder, then the chia, and whisk again after 5 minutes.
      - Chill for at least 4 hours, until spoonable.
      - Top with the diced mango and the coconut.

  - id: lentil-larb
    title: Lentil larb
    illustration: green_salad
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, lime-cabbage-slaw]
    ingredients:
      {
        lentils: 390,
        water: 1000,
        lettuce: 300,
        green_beans: 200,
        lemongrass: 20,
        mint: 25,
        cilantro: 25,
        jasmine_rice: 25,
        lime_juice: 75,
        chili_flakes: 3,
        oil: 12,
        salt: 5,
      }
    steps:
      - Cook the lentils in the water for 20 minutes and drain. Toast the raw rice to a deep gold and pound it to a powder.
      - Stir-fry the minced lemongrass, thinly sliced green beans and lentils in the oil for 4 minutes.
      - Off the heat add the lime, chili, salt, rice powder and herbs, and scoop up with the lettuce.

  - id: burmese-split-pea-soup
    title: Burmese split pea soup
    illustration: steaming_bowl
    slots: [lunch, dinner]
    minutes: 55
    servings: 4
    storage: freezer
    sideIds: [jasmine-rice, sesame-bok-choy]
    ingredients:
      {
        split_peas: 400,
        water: 1700,
        bottle_gourd: 400,
        spinach: 250,
        lemongrass: 20,
        tamarind: 25,
        turmeric: 2,
        chili_flakes: 2,
        oil: 14,
        salt: 5,
      }
    steps:
      - Boil yellow split peas with the bruised lemongrass and turmeric in the water for 35 minutes.
      - Add the cubed gourd, tamarind and salt and cook for 12 minutes, then stir in the spinach.
      - Sizzle the chili in the oil and float it on the soup.

  - id: lemongrass-red-lentil-curry
    title: Lemongrass and red lentil curry
    illustration: curry_rice
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: freezer
    sideIds: [jasmine-rice, steamed-broccoli]
    ingredients:
      {
        red_lentils: 370,
        water: 1100,
        coconut_milk: 150,
        broccoli: 400,
        lemongrass: 40,
        red_chili: 20,
        basil: 15,
        turmeric: 2,
        coriander: 4,
        lime_juice: 30,
        salt: 5,
      }
    steps:
      - Pound the tender lemongrass with the chilies, turmeric and coriander and fry the paste in a third of the coconut milk.
      - Add the lentils and water and simmer for 14 minutes.
      - Add small broccoli florets, the salt and the rest of the coconut milk, cook for 5 minutes and finish with the basil and lime.

  - id: sayur-asem-with-red-beans
    title: Sayur asem with red beans
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, sesame-bok-choy]
    ingredients:
      {
        kidney_beans: 1200,
        green_beans: 300,
        cabbage: 300,
        corn: 150,
        tomato: 120,
        red_chili: 20,
        tamarind: 40,
        brown_sugar: 10,
        bay_leaf: 0.4,
        water: 1200,
        salt: 3,
      }
    steps:
      - Blend the chilies with the tomato and boil the paste in the water with the bay and tamarind for 5 minutes.
      - Add the corn, cut green beans and drained kidney beans and cook for 10 minutes.
      - Add squares of cabbage for the last 5, then balance the sourness with the sugar and salt.
