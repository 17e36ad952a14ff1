cuisine: mexican
recipes:
  - id: chicken-tinga
    title: Chicken tinga
    illustration: taco
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: freezer
    sideIds: [warm-corn-tortillas, white-rice, lime-cabbage-slaw]
    ingredients:
      {
        chicken_breast: 680,
        onion: 220,
        canned_tomato: 400,
        garlic: 9,
        smoked_paprika: 7,
        oregano: 1,
        oil: 20,
        water: 500,
        salt: 4.5,
      }
    steps:
      - Poach the chicken in the salted water for 16 minutes and shred it, keeping the broth.
      - Cook the sliced onions in the oil for 8 minutes, until soft and golden.
      - Blend the tomatoes, garlic, paprika and oregano with a ladle of broth, add to the onions with the chicken and simmer for 10 minutes, until nearly dry.

  - id: chicken-fajitas
    title: Chicken fajitas
    illustration: bell_pepper
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [warm-corn-tortillas, white-rice, lime-cabbage-slaw]
    ingredients:
      {
        chicken_breast: 660,
        red_pepper: 240,
        green_pepper: 120,
        onion: 110,
        avocado: 140,
        lime_juice: 30,
        cumin: 4,
        chili_powder: 6,
        oil: 14,
        salt: 4.5,
      }
    steps:
      - Slice the chicken into strips and toss with the spices, salt and half the lime juice.
      - Sear it in half the oil over high heat for 6 minutes, until cooked through, and lift out.
      - Char the sliced peppers and onion in the rest for 5 minutes, return the chicken and serve with the avocado and remaining lime.

  - id: carne-asada-with-pico-de-gallo
    title: Carne asada with pico de gallo
    illustration: cut_of_meat
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: fridge
    sideIds: [warm-corn-tortillas, white-rice, lime-cabbage-slaw]
    ingredients:
      {
        flank_steak: 680,
        tomato: 360,
        onion: 80,
        jalapeno: 14,
        cilantro: 16,
        lime_juice: 60,
        garlic: 9,
        cumin: 3,
        oil: 12,
        salt: 4.5,
      }
    steps:
      - Rub the steak with the oil, crushed garlic, cumin, half the lime juice and most of the salt and leave for 20 minutes.
      - Dice the tomatoes, onion, jalapeño and cilantro and season with the remaining lime and salt.
      - Grill the steak on high for 4 minutes a side, rest for 6 and slice thinly across the grain.

  - id: fish-tacos-with-cabbage
    title: Fish tacos with cabbage
    illustration: taco
    slots: [lunch, dinner]
    minutes: 20
    servings: 2
    ingredients:
      {
        tilapia: 340,
        corn_tortilla: 150,
        cabbage: 140,
        avocado: 70,
        lime_juice: 30,
        paprika: 3,
        cumin: 2,
        oil: 8,
        salt: 2,
      }
    steps:
      - Shred the cabbage and scrunch it with half the lime juice and a pinch of the salt.
      - Season the fish with the spices and remaining salt and fry in the oil for 3 minutes a side, until it flakes.
      - Warm the tortillas and fill with the fish, cabbage, avocado and remaining lime.

  - id: snapper-veracruz
    title: Snapper Veracruz
    illustration: fish
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [white-rice, warm-corn-tortillas, green-salad]
    ingredients:
      {
        snapper: 700,
        tomato: 480,
        onion: 110,
        olives: 60,
        capers: 20,
        jalapeno: 14,
        garlic: 9,
        oregano: 1,
        olive_oil: 24,
        salt: 2,
      }
    steps:
      - Soften the sliced onion and garlic in the oil for 5 minutes.
      - Add the chopped tomatoes, olives, capers, jalapeño and oregano and simmer for 10 minutes.
      - Lay in the salted fillets, cover and cook for 7 minutes, until opaque.

  - id: shrimp-a-la-diabla
    title: Shrimp a la diabla
    illustration: shrimp
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [white-rice, warm-corn-tortillas, lime-cabbage-slaw]
    ingredients:
      {
        shrimp: 680,
        ancho_chili: 34,
        tomato: 360,
        onion: 110,
        garlic: 9,
        cayenne: 2,
        oil: 22,
        water: 200,
        salt: 3.5,
      }
    steps:
      - Seed the anchos and simmer them with the tomatoes, onion and water for 10 minutes, until soft.
      - Blend with the garlic, cayenne and salt, then fry the sauce in the oil for 6 minutes, until it darkens.
      - Add the shrimp and cook for 3 minutes, until curled.

  - id: pork-pozole-rojo
    title: Pork pozole rojo
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 110
    servings: 4
    storage: freezer
    sideIds: [lime-cabbage-slaw]
    ingredients:
      {
        pork_shoulder: 600,
        hominy: 780,
        ancho_chili: 51,
        onion: 110,
        garlic: 12,
        radish: 100,
        oregano: 2,
        lime_juice: 30,
        water: 1800,
        salt: 4.5,
      }
    steps:
      - Simmer the cubed pork with the water, onion and salt for 70 minutes, skimming, until tender.
      - Soak the seeded anchos in a ladle of the broth for 15 minutes and blend with the garlic.
      - Strain into the pot, add the drained hominy and simmer for 20 minutes.
      - Serve with sliced radishes, the oregano and lime.

  - id: chicken-in-salsa-verde
    title: Chicken in salsa verde
    illustration: poultry_leg
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: freezer
    sideIds: [white-rice, warm-corn-tortillas]
    ingredients:
      {
        chicken_thigh: 680,
        tomatillo: 500,
        onion: 110,
        jalapeno: 28,
        garlic: 9,
        cilantro: 25,
        oil: 12,
        salt: 4.5,
      }
    steps:
      - Broil the husked tomatillos, onion, jalapeños and garlic for 8 minutes, until blackened in spots, and blend with the cilantro and salt.
      - Brown the chicken in the oil for 3 minutes a side.
      - Pour on the salsa, cover and simmer for 20 minutes, until tender.

  - id: beef-picadillo
    title: Beef picadillo
    illustration: shallow_pan_of_food
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: fridge
    sideIds: [warm-corn-tortillas, white-rice, lime-cabbage-slaw]
    ingredients:
      {
        ground_beef: 600,
        potato: 300,
        carrot: 120,
        tomato: 360,
        onion: 110,
        garlic: 6,
        cumin: 3,
        water: 200,
        salt: 4.5,
      }
    steps:
      - Brown the beef with the chopped onion in a dry pan for 7 minutes.
      - Blend the tomatoes, garlic, cumin, salt and water and pour in.
      - Add the finely diced potato and carrots, cover and simmer for 18 minutes, until tender.

  - id: black-bean-enchiladas
    title: Black bean enchiladas
    illustration: burrito
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: freezer
    sideIds: [lime-cabbage-slaw, green-salad]
    ingredients:
      {
        black_beans: 850,
        corn_tortilla: 300,
        canned_tomato: 400,
        ancho_chili: 34,
        mozzarella: 140,
        cumin: 3,
        oil: 8,
        water: 150,
        salt: 3,
      }
    steps:
      - Simmer the seeded anchos with the tomatoes, water, cumin and salt for 10 minutes and blend smooth.
      - Warm the tortillas in the oil for 10 seconds a side so that they bend, and roll them around the drained, crushed beans.
      - Pack into a dish, cover with the sauce and cheese and bake at 200°C (400°F) for 15 minutes, until bubbling.

  - id: tofu-sofritas
    title: Tofu sofritas
    illustration: taco
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: freezer
    sideIds: [warm-corn-tortillas, white-rice, lime-cabbage-slaw]
    ingredients:
      {
        tofu: 600,
        black_beans: 425,
        green_pepper: 120,
        canned_tomato: 400,
        smoked_paprika: 6,
        cumin: 4,
        lime_juice: 20,
        oil: 10,
        salt: 4,
      }
    steps:
      - Crumble the tofu and fry it in the oil for 10 minutes, stirring rarely, until chewy and browned.
      - Blend the tomatoes, pepper, spices and salt and pour over.
      - Add the drained beans, simmer for 10 minutes, until thick, and finish with the lime juice.

  - id: soy-chorizo-with-zucchini
    title: Soy chorizo with zucchini
    illustration: hot_pepper
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: freezer
    sideIds: [warm-corn-tortillas, white-rice, lime-cabbage-slaw]
    ingredients:
      {
        soy_mince: 220,
        zucchini: 400,
        tomato: 240,
        ancho_chili: 34,
        vinegar: 30,
        cumin: 3,
        oregano: 2,
        oil: 28,
        water: 550,
        salt: 4.5,
      }
    steps:
      - Soak the soy mince and seeded anchos in the boiling water for 10 minutes.
      - Blend the anchos with the tomatoes, vinegar, spices and salt and mix with the drained mince.
      - Brown the diced zucchini in the oil for 4 minutes, add the mince and fry for 8, until dark and crumbly.

  - id: mexican-lentil-soup
    title: Mexican lentil soup
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: freezer
    sideIds: [warm-corn-tortillas, lime-cabbage-slaw]
    ingredients:
      {
        lentils: 320,
        tomato: 360,
        zucchini: 200,
        jalapeno: 14,
        cumin: 3,
        cilantro: 16,
        lime_juice: 30,
        oil: 18,
        water: 1400,
        salt: 5,
      }
    steps:
      - Simmer the lentils in the water for 22 minutes, until nearly tender.
      - Blend the tomatoes, jalapeño and cumin and fry the purée in the oil for 5 minutes, until brick red.
      - Add it to the lentils with the diced zucchini and salt, cook for 8 minutes and finish with the cilantro and lime.

  - id: chicken-burrito-bowl
    title: Chicken burrito bowl
    illustration: green_salad
    slots: [lunch, dinner]
    minutes: 25
    servings: 2
    storage: fridge
    sideIds: [white-rice, brown-rice]
    ingredients:
      {
        chicken_breast: 280,
        black_beans: 210,
        corn: 80,
        salsa: 100,
        lettuce: 80,
        avocado: 50,
        chili_powder: 4,
        oil: 6,
        salt: 1.5,
      }
    steps:
      - Rub the chicken with the chili powder and salt and sear in the oil for 6 minutes a side, until cooked through.
      - Warm the drained beans and corn in the same pan for 3 minutes while it rests.
      - Slice the chicken and arrange with the beans, salsa, shredded lettuce and avocado.

  - id: bean-tostadas
    title: Bean tostadas
    illustration: flatbread
    slots: [lunch]
    minutes: 15
    servings: 2
    ingredients:
      {
        pinto_beans: 400,
        tostada: 72,
        lettuce: 80,
        tomato: 120,
        avocado: 70,
        lime_juice: 15,
        cumin: 2,
        oil: 5,
        water: 80,
        salt: 0.6,
      }
    steps:
      - Fry the drained beans and cumin in the oil, mashing in the water, for 5 minutes, until spreadable.
      - Shred the lettuce, dice the tomato and avocado and toss with the lime juice and salt.
      - Spread the beans over the tostadas and pile the salad on top.

  - id: tortilla-soup-with-chicken
    title: Tortilla soup with chicken
    illustration: steaming_bowl
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: fridge
    ingredients:
      {
        chicken_breast: 560,
        corn_tortilla: 200,
        tomato: 360,
        onion: 110,
        ancho_chili: 17,
        chicken_broth: 900,
        water: 400,
        avocado: 140,
        lime_juice: 30,
        oil: 14,
      }
    steps:
      - Cut the tortillas into strips, toss with half the oil and bake at 200°C (400°F) for 10 minutes, until crisp.
      - Blend the tomatoes, onion and seeded ancho and fry in the remaining oil for 6 minutes.
      - Add the broth, water and chicken, poach for 16 minutes and shred the meat.
      - Top each bowl with tortilla strips, avocado and lime.

  - id: huevos-rancheros
    title: Huevos rancheros
    illustration: cooking
    slots: [breakfast]
    minutes: 15
    servings: 2
    ingredients: { egg: 200, corn_tortilla: 100, black_beans: 210, salsa: 140, oil: 6, salt: 0.6 }
    steps:
      - Warm the beans, crushing them, and the salsa in separate pans for 4 minutes.
      - Soften the tortillas in the oil for 15 seconds a side, then fry the salted eggs for 3 minutes, until the whites set.
      - Spread the beans on the tortillas, set an egg on each and spoon the salsa around.

  - id: huevos-a-la-mexicana
    title: Huevos a la mexicana
    illustration: egg
    slots: [breakfast]
    minutes: 12
    servings: 2
    sideIds: [warm-corn-tortillas]
    ingredients:
      { egg: 150, egg_white: 260, tomato: 160, onion: 50, jalapeno: 14, oil: 6, salt: 1.5 }
    steps:
      - Fry the diced onion and jalapeño in the oil for 2 minutes.
      - Add the diced tomato and cook for 2 minutes, until its juice is gone.
      - Add the beaten, salted eggs and whites and fold for 2 minutes into large curds.

  - id: molletes
    title: Molletes
    illustration: baguette_bread
    slots: [breakfast]
    minutes: 15
    servings: 2
    ingredients:
      {
        baguette: 130,
        pinto_beans: 275,
        mozzarella: 70,
        tomato: 120,
        cilantro: 6,
        lime_juice: 8,
        salt: 0.6,
      }
    steps:
      - Split the bread and spread it with the beans, mashed with a spoonful of water.
      - Top with the cheese and broil for 4 minutes, until blistered.
      - Dice the tomato with the cilantro, lime juice and salt and spoon over.

  - id: enfrijoladas
    title: Enfrijoladas
    illustration: beans
    slots: [breakfast, lunch]
    minutes: 15
    servings: 2
    ingredients:
      {
        black_beans: 425,
        corn_tortilla: 150,
        avocado: 70,
        jalapeno: 7,
        cumin: 1,
        cilantro: 6,
        oil: 4,
        salt: 0.6,
      }
    steps:
      - Blend the beans and their liquid with the jalapeño, cumin and salt.
      - Simmer in the oil for 5 minutes, until as thick as cream.
      - Warm each tortilla, dip it in the sauce and fold in quarters. Cover with the rest of the sauce, the avocado and cilantro.

  - id: lentil-tinga
    title: Smoky lentil tinga
    illustration: taco
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: freezer
    sideIds: [warm-corn-tortillas, lime-cabbage-slaw]
    ingredients:
      {
        lentils: 380,
        water: 950,
        tomato: 500,
        ancho_chili: 17,
        smoked_paprika: 4,
        oregano: 2,
        oil: 14,
        salt: 4,
      }
    steps:
      - Simmer the lentils in the water for 20 minutes, with the seeded ancho chili softening on top.
      - Char the tomatoes in a dry pan and blend them with the chili, paprika, oregano and salt.
      - Fry this sauce in the oil for 5 minutes, add the drained lentils and cook until it clings to them.

  - id: white-beans-in-pipian-verde
    title: White beans in pipián verde
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: freezer
    sideIds: [warm-corn-tortillas, steamed-broccoli]
    ingredients:
      {
        white_beans: 950,
        pumpkin_seeds: 110,
        tomatillo: 300,
        jalapeno: 28,
        spinach: 200,
        zucchini: 300,
        cilantro: 30,
        water: 400,
        cumin: 2,
        salt: 2,
      }
    steps:
      - Toast the pumpkin seeds with the cumin until they pop, and boil the tomatillos and jalapeños for 6 minutes.
      - Blend all of that with the spinach, cilantro, salt and water.
      - Simmer the diced zucchini and drained beans in the green sauce for 15 minutes, without letting it boil hard.

  - id: sopa-de-habas
    title: Sopa de habas
    illustration: steaming_bowl
    slots: [lunch, dinner]
    minutes: 60
    servings: 4
    storage: freezer
    sideIds: [warm-corn-tortillas, green-salad]
    ingredients:
      {
        dry_fava_beans: 400,
        water: 1700,
        tomato: 370,
        green_beans: 200,
        cilantro: 20,
        cumin: 3,
        lime_juice: 30,
        olive_oil: 16,
        salt: 4,
      }
    steps:
      - Boil split, skinned fava beans in the water for 40 minutes, until they begin to dissolve.
      - Fry the grated tomatoes with the cumin in the oil until they darken to a paste.
      - Scrape the paste into the soup with the chopped green beans and salt, and give it 10 more minutes.
      - Finish each bowl with cilantro and lime.

  - id: black-bean-calabacitas
    title: Calabacitas with black beans
    illustration: ear_of_corn
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [warm-corn-tortillas, white-rice]
    ingredients:
      {
        black_beans: 1100,
        zucchini: 500,
        corn: 200,
        tomato: 250,
        jalapeno: 28,
        pumpkin_seeds: 70,
        oregano: 2,
        oil: 12,
        salt: 2,
      }
    steps:
      - Brown cubes of zucchini in the oil in a wide pan, then add the corn and sliced jalapeños.
      - Add the chopped tomatoes, oregano, salt and drained beans, cover and cook for 10 minutes.
      - Scatter with the pumpkin seeds, toasted in a dry pan.
