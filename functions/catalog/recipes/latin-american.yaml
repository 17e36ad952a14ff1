cuisine: latin_american
recipes:
  - id: lomo-saltado
    title: Lomo saltado
    illustration: cut_of_meat
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [white-rice, roast-potatoes]
    ingredients:
      {
        beef_sirloin: 660,
        red_onion: 220,
        tomato: 360,
        red_chili: 20,
        garlic: 9,
        soy_sauce: 45,
        vinegar: 30,
        cilantro: 12,
        oil: 20,
      }
    steps:
      - Sear strips of beef in the smoking oil in two batches, 90 seconds each, and lift out.
      - Toss the onion wedges, garlic and chilies for 2 minutes, then the tomato wedges for 1; they should keep their shape.
      - Return the beef with the soy sauce and vinegar, toss for 30 seconds and add the cilantro.

  - id: arroz-con-pollo
    title: Arroz con pollo
    illustration: shallow_pan_of_food
    slots: [lunch, dinner]
    minutes: 45
    servings: 4
    sideIds: [green-salad]
    ingredients:
      {
        chicken_breast: 620,
        white_rice: 230,
        peas: 160,
        red_pepper: 120,
        onion: 110,
        garlic: 12,
        cilantro: 50,
        cumin: 4,
        oil: 26,
        water: 460,
        salt: 5,
      }
    steps:
      - Brown large, salted pieces of chicken in the oil for 5 minutes and lift out.
      - Soften the chopped onion, garlic and pepper with the cumin for 5 minutes and add the cilantro blended with the water.
      - Add the rice and chicken, cover and cook on low for 18 minutes. Add the peas and rest for 5.

  - id: ropa-vieja
    title: Ropa vieja
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 130
    servings: 4
    storage: freezer
    sideIds: [white-rice, baked-plantain]
    ingredients:
      {
        flank_steak: 700,
        canned_tomato: 400,
        red_pepper: 240,
        onion: 160,
        garlic: 12,
        olives: 40,
        cumin: 4,
        oregano: 2,
        olive_oil: 10,
        water: 400,
        salt: 4,
      }
    steps:
      - Brown the steak in the oil for 4 minutes a side, then soften the sliced onion, peppers and garlic.
      - Add the tomatoes, spices, water and salt, cover and simmer for 100 minutes, until the meat pulls apart.
      - Shred it into long strands, add the olives and reduce for 10 minutes.

  - id: steak-with-chimichurri
    title: Steak with chimichurri
    illustration: cut_of_meat
    slots: [dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [roast-potatoes, baked-sweet-potato, green-salad]
    ingredients:
      {
        flank_steak: 680,
        red_pepper: 240,
        parsley: 40,
        garlic: 9,
        oregano: 2,
        chili_flakes: 1,
        vinegar: 24,
        olive_oil: 24,
        salt: 4.5,
      }
    steps:
      - Chop the parsley and garlic by hand and mix with the oregano, chili, vinegar, oil and a third of the salt.
      - Grill the salted steak and quartered peppers on high for 4 minutes a side.
      - Rest for 6 minutes, slice across the grain and spoon over the sauce.

  - id: moqueca
    title: Moqueca
    illustration: fish
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: fridge
    sideIds: [white-rice, brown-rice]
    ingredients:
      {
        cod: 740,
        coconut_milk: 180,
        tomato: 360,
        red_pepper: 240,
        onion: 110,
        lime_juice: 30,
        cilantro: 16,
        palm_oil: 8,
        salt: 4.5,
      }
    steps:
      - Season chunks of fish with the lime juice and salt.
      - Layer rings of onion, pepper and tomato in a pot with the palm oil and cook, covered, for 10 minutes.
      - Add the fish and coconut milk, simmer for 9 minutes without stirring and finish with the cilantro.

  - id: peruvian-roast-chicken-with-green-sauce
    title: Peruvian roast chicken with green sauce
    illustration: poultry_leg
    slots: [lunch, dinner]
    minutes: 45
    servings: 4
    storage: fridge
    sideIds: [roast-potatoes, baked-sweet-potato, green-salad]
    ingredients:
      {
        chicken_thigh: 720,
        avocado: 100,
        cilantro: 40,
        jalapeno: 28,
        garlic: 15,
        lime_juice: 50,
        cumin: 5,
        paprika: 6,
        water: 50,
        salt: 5,
      }
    steps:
      - Rub the chicken with the spices, most of the garlic and salt and half the lime juice.
      - Roast at 220°C (425°F) for 25 minutes, until dark at the edges.
      - Blend the avocado, cilantro, jalapeños and water with the remaining garlic, lime and salt and serve alongside.

  - id: mojo-pork-tenderloin
    title: Mojo pork tenderloin
    illustration: meat_on_bone
    slots: [dinner]
    minutes: 50
    servings: 4
    storage: fridge
    sideIds: [white-rice, baked-plantain, lime-cabbage-slaw]
    ingredients:
      {
        pork_tenderloin: 720,
        onion: 220,
        orange: 260,
        lime_juice: 45,
        garlic: 24,
        cumin: 3,
        oregano: 2,
        olive_oil: 22,
        salt: 4.5,
      }
    steps:
      - Juice the oranges, mix with the lime juice, crushed garlic, spices and salt and marinate the pork for 20 minutes.
      - Pat dry, sear in the oil and roast at 200°C (400°F) for 15 minutes, to 63°C (145°F).
      - While it rests, boil the marinade with the sliced onions in the pan for 5 minutes and pour over the slices.

  - id: weeknight-feijoada
    title: Weeknight feijoada
    illustration: beans
    slots: [lunch, dinner]
    minutes: 75
    servings: 4
    storage: freezer
    sideIds: [white-rice, lime-cabbage-slaw]
    ingredients:
      {
        pork_shoulder: 460,
        black_beans: 850,
        bacon: 56,
        collards: 240,
        onion: 110,
        garlic: 12,
        bay_leaf: 0.4,
        orange: 130,
        water: 300,
        salt: 3,
      }
    steps:
      - Render the chopped bacon and brown the cubed pork, onion and garlic in its fat for 8 minutes.
      - Add the beans with their liquid, the bay, water and salt and simmer for 55 minutes, until the pork is tender.
      - Wilt the finely shredded collards for 2 minutes and serve on the side with orange slices.

  - id: cuban-black-beans
    title: Cuban black beans
    illustration: beans
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: freezer
    sideIds: [white-rice, baked-plantain]
    ingredients:
      {
        black_beans: 1275,
        green_pepper: 240,
        onion: 110,
        garlic: 15,
        cumin: 4,
        oregano: 2,
        vinegar: 20,
        olive_oil: 24,
        salt: 3,
      }
    steps:
      - Cook the finely chopped peppers, onion and garlic in the oil for 10 minutes, until very soft.
      - Add the spices, salt and beans with their liquid and mash a cupful.
      - Simmer for 15 minutes, until velvety, and add the vinegar.

  - id: sancocho-de-pollo
    title: Sancocho de pollo
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 55
    servings: 4
    storage: fridge
    sideIds: [lime-cabbage-slaw]
    ingredients:
      {
        chicken_thigh: 700,
        cassava: 260,
        plantain: 180,
        corn: 160,
        onion: 110,
        garlic: 12,
        cilantro: 25,
        cumin: 3,
        water: 1700,
        salt: 6,
      }
    steps:
      - Simmer the chicken with the chopped onion, garlic, cumin, water and salt for 15 minutes, skimming.
      - Add chunks of green plantain and peeled, cored cassava and cook for 30 minutes, until fully soft and the broth thickens.
      - Add the corn for 3 minutes and stir in the cilantro.

  - id: ecuadorian-shrimp-ceviche
    title: Ecuadorian shrimp ceviche
    illustration: shrimp
    slots: [lunch]
    minutes: 25
    servings: 2
    sideIds: [baked-plantain, baked-sweet-potato]
    ingredients:
      {
        shrimp: 340,
        tomato: 240,
        red_onion: 55,
        orange: 130,
        lime_juice: 60,
        avocado: 70,
        cilantro: 10,
        salt: 2,
      }
    steps:
      - Poach the shrimp for 2 minutes, until pink, and chill in iced water.
      - Blend half the tomatoes with the juice of the orange, the lime juice and salt.
      - Add the shrimp, sliced onion and remaining diced tomato, chill for 15 minutes and top with the avocado and cilantro.

  - id: pollo-guisado
    title: Pollo guisado
    illustration: poultry_leg
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: freezer
    sideIds: [white-rice, baked-plantain, lime-cabbage-slaw]
    ingredients:
      {
        chicken_breast: 700,
        green_pepper: 120,
        onion: 110,
        tomato_paste: 45,
        olives: 40,
        garlic: 12,
        oregano: 2,
        lime_juice: 24,
        sugar: 8,
        oil: 20,
        water: 300,
        salt: 4,
      }
    steps:
      - Season chunks of chicken with the garlic, oregano, lime juice and salt.
      - Melt the sugar in the oil until dark amber and brown the chicken in it for 5 minutes.
      - Add the sliced pepper and onion, tomato paste, olives and water and simmer for 16 minutes, until the gravy thickens.

  - id: porotos-granados
    title: Porotos granados
    illustration: ear_of_corn
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: freezer
    sideIds: [chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        pinto_beans: 825,
        butternut_squash: 450,
        corn: 260,
        basil: 20,
        paprika: 5,
        olive_oil: 22,
        water: 700,
        salt: 3,
      }
    steps:
      - Warm the paprika in the oil, add the cubed squash, water and salt and simmer for 12 minutes.
      - Blend half the corn with the basil and a ladle of the broth.
      - Add it with the drained beans and remaining corn and cook for 12 minutes, until the squash melts.

  - id: quinoa-solterito
    title: Quinoa solterito
    illustration: green_salad
    slots: [lunch]
    minutes: 25
    servings: 2
    storage: fridge
    ingredients:
      {
        quinoa: 60,
        edamame: 320,
        corn: 80,
        tomato: 160,
        olives: 24,
        red_chili: 5,
        lime_juice: 30,
        olive_oil: 5,
        water: 500,
        salt: 2,
      }
    steps:
      - Boil the rinsed quinoa in the water for 13 minutes, adding the edamame and corn for the last 4.
      - Drain and spread out to cool.
      - Toss with the diced tomato, olives, minced chili, lime juice, oil and salt.

  - id: soy-picadillo-with-olives-and-raisins
    title: Soy picadillo with olives and raisins
    illustration: shallow_pan_of_food
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: freezer
    sideIds: [white-rice, baked-plantain, lime-cabbage-slaw]
    ingredients:
      {
        soy_mince: 220,
        canned_tomato: 400,
        green_pepper: 240,
        olives: 50,
        raisins: 24,
        cumin: 4,
        oregano: 2,
        olive_oil: 22,
        water: 450,
        salt: 3.5,
      }
    steps:
      - Fry the diced peppers with the spices in the oil for 5 minutes.
      - Add the dry mince, tomatoes, water and salt and simmer for 12 minutes, until the liquid is absorbed.
      - Stir in the olives and raisins and cook for 3 minutes.

  - id: colombian-lentil-stew
    title: Colombian lentil stew
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 45
    servings: 4
    storage: freezer
    sideIds: [white-rice, baked-plantain]
    ingredients:
      {
        lentils: 320,
        tomato: 360,
        red_pepper: 120,
        cumin: 4,
        cilantro: 16,
        oil: 20,
        water: 1200,
        salt: 5,
      }
    steps:
      - Simmer the lentils in the water for 25 minutes.
      - Cook the chopped tomatoes, pepper and cumin in the oil for 10 minutes, until they form a thick sauce.
      - Stir into the lentils with the salt, simmer for 10 minutes and add the cilantro.

  - id: arepas-with-chicken-and-avocado
    title: Arepas with chicken and avocado
    illustration: stuffed_flatbread
    slots: [breakfast, lunch]
    minutes: 35
    servings: 2
    ingredients:
      {
        arepa_flour: 100,
        chicken_breast: 260,
        avocado: 100,
        lime_juice: 15,
        cilantro: 6,
        oil: 4,
        water: 150,
        salt: 3,
      }
    steps:
      - Poach the chicken for 15 minutes, shred it and mash with the avocado, lime juice, cilantro and half the salt.
      - Knead the flour with the warm water and remaining salt, rest for 5 minutes and pat into two thick discs.
      - Cook in the oiled pan for 7 minutes a side, until they sound hollow, then split and fill.

  - id: huevos-pericos
    title: Huevos pericos
    illustration: cooking
    slots: [breakfast]
    minutes: 12
    servings: 2
    sideIds: [warm-corn-tortillas, baked-plantain, sourdough-toast]
    ingredients: { egg: 150, egg_white: 260, tomato: 160, scallion: 50, oil: 6, salt: 1.5 }
    steps:
      - Cook the sliced scallions and diced tomato in the oil for 4 minutes, until soft.
      - Add the eggs, whites and salt without beating them first.
      - Stir on low for 3 minutes, until streaked and just set.

  - id: gallo-pinto
    title: Gallo pinto
    illustration: beans
    slots: [breakfast]
    minutes: 30
    servings: 2
    storage: fridge
    ingredients:
      {
        white_rice: 80,
        black_beans: 425,
        red_pepper: 120,
        cilantro: 12,
        cumin: 2,
        oil: 10,
        water: 160,
        salt: 1.5,
      }
    steps:
      - Simmer the rice in the water, covered, for 15 minutes.
      - Fry the diced pepper and cumin in the oil for 4 minutes and add the beans with half their liquid and the salt.
      - Fold in the rice, cook for 4 minutes, until stained and nearly dry, and add the cilantro.

  - id: papaya-yogurt-bowl
    title: Papaya yogurt bowl
    illustration: melon
    slots: [breakfast]
    minutes: 5
    servings: 2
    ingredients: { greek_yogurt: 520, papaya: 320, banana: 118, pumpkin_seeds: 24, lime_juice: 10 }
    steps:
      - Seed and cube the papaya and toss it with the lime juice.
      - Spoon the yogurt into bowls and add the papaya and sliced banana.
      - Scatter with the seeds and eat within 10 minutes, before the papaya thins the yogurt.

  - id: menestra-de-lentejas
    title: Ecuadorian lentil menestra
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 45
    servings: 4
    storage: freezer
    sideIds: [white-rice, chopped-cucumber-and-tomato-salad]
    ingredients:
      {
        lentils: 400,
        water: 1300,
        green_pepper: 120,
        tomato: 370,
        cilantro: 30,
        cumin: 4,
        paprika: 4,
        oregano: 1,
        oil: 14,
        salt: 4,
      }
    steps:
      - Make a refrito by frying the minced pepper and tomatoes with the cumin, paprika and oregano in the oil.
      - Add the lentils and water and cook for 32 minutes, until saucy.
      - Mash a ladleful back into the pot and season with the salt and cilantro.

  - id: feijao-with-collards
    title: Brazilian black beans with collards
    illustration: beans
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: freezer
    sideIds: [white-rice, green-salad]
    ingredients:
      {
        black_beans: 1400,
        collards: 400,
        orange: 260,
        water: 300,
        smoked_paprika: 5,
        cumin: 3,
        bay_leaf: 0.4,
        oil: 20,
        salt: 1,
      }
    steps:
      - Toast the paprika and cumin in half the oil, add the drained beans, bay and water and simmer for 18 minutes, crushing some.
      - Roll up the collards, slice them hair-thin and flash-fry with the salt in the other half of the oil.
      - Serve the beans and greens with slices of orange.

  - id: peruvian-fava-and-quinoa-chupe
    title: Andean fava and quinoa soup
    illustration: steaming_bowl
    slots: [lunch, dinner]
    minutes: 55
    servings: 4
    storage: freezer
    sideIds: [chopped-cucumber-and-tomato-salad, steamed-broccoli]
    ingredients:
      {
        dry_fava_beans: 350,
        quinoa: 70,
        water: 1900,
        pumpkin: 300,
        spinach: 250,
        red_chili: 15,
        mint: 10,
        oregano: 2,
        oil: 14,
        salt: 5,
      }
    steps:
      - Fry the minced chili and oregano in the oil, add split, skinned fava beans and the water and boil for 25 minutes.
      - Add the rinsed quinoa and chunks of pumpkin and cook for 18 minutes more.
      - Stir in the spinach, mint and salt just before serving.

  - id: black-bean-and-avocado-arepas
    title: Arepas with black beans and avocado
    illustration: flatbread
    slots: [breakfast]
    minutes: 25
    servings: 2
    ingredients:
      {
        arepa_flour: 130,
        water: 200,
        black_beans: 400,
        avocado: 136,
        pumpkin_seeds: 25,
        cumin: 1,
        oil: 8,
        salt: 1.5,
      }
    steps:
      - Knead the arepa flour with the water and salt, rest it for 5 minutes and pat out four discs.
      - Griddle them in the oil for 7 minutes a side while the drained beans warm with the cumin.
      - Split and stuff with the beans, sliced avocado and pumpkin seeds.

  - id: mango-protein-bowl
    title: Mango and papaya smoothie bowl
    illustration: mango
    slots: [breakfast]
    minutes: 8
    servings: 1
    ingredients:
      { mango: 150, papaya: 100, pea_protein: 38, pumpkin_seeds: 15, lime_juice: 8, water: 120 }
    steps:
      - Freeze the mango in chunks beforehand, or use a bag of frozen pieces.
      - Blend it with the pea protein, lime juice and water until it is thick enough to hold a spoon.
      - Top with the diced papaya and the pumpkin seeds.
