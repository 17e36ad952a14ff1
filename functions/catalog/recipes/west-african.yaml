cuisine: west_african
recipes:
  - id: jollof-rice-with-chicken
    title: Jollof rice with chicken
    illustration: curry_rice
    slots: [lunch, dinner]
    minutes: 60
    servings: 4
    storage: freezer
    sideIds: [lime-cabbage-slaw]
    ingredients:
      {
        chicken_breast: 620,
        white_rice: 240,
        tomato: 360,
        red_pepper: 240,
        onion: 110,
        scotch_bonnet: 10,
        tomato_paste: 45,
        curry_powder: 5,
        thyme: 2,
        oil: 26,
        water: 280,
        salt: 5,
      }
    steps:
      - Blend the tomatoes, peppers, onion and chili. Brown the salted chicken pieces in the oil for 5 minutes and lift out.
      - Fry the tomato paste and spices for 2 minutes, add the purée and reduce for 12, until it no longer tastes raw.
      - Stir in the rinsed rice and water, top with the chicken, seal with foil and a lid and cook on low for 28 minutes, letting the base catch.

  - id: chicken-yassa
    title: Chicken yassa
    illustration: lemon
    slots: [lunch, dinner]
    minutes: 60
    servings: 4
    storage: freezer
    sideIds: [white-rice, millet]
    ingredients:
      {
        chicken_thigh: 700,
        onion: 550,
        lemon_juice: 80,
        mustard: 30,
        garlic: 12,
        scotch_bonnet: 10,
        oil: 14,
        water: 150,
        salt: 4,
      }
    steps:
      - Marinate the chicken and sliced onions in the lemon juice, mustard, garlic and salt for 15 minutes.
      - Broil the chicken for 4 minutes a side and cook the onions in the oil for 15, until collapsed and golden.
      - Simmer together with the marinade, water and whole chili for 18 minutes.

  - id: beef-mafe
    title: Beef mafé
    illustration: peanuts
    slots: [lunch, dinner]
    minutes: 95
    servings: 4
    storage: freezer
    sideIds: [white-rice, millet]
    ingredients:
      {
        stewing_beef: 620,
        peanut_butter: 64,
        tomato_paste: 50,
        onion: 110,
        carrot: 180,
        cabbage: 240,
        scotch_bonnet: 10,
        oil: 6,
        water: 900,
        salt: 4.5,
      }
    steps:
      - Brown the beef and chopped onion in the oil for 8 minutes and fry the tomato paste for 2.
      - Add the water and salt, cover and simmer for 45 minutes.
      - Whisk in the peanut butter, add chunks of carrot and cabbage and the whole chili and cook for 30 minutes, until oil beads on top.

  - id: beef-suya
    title: Beef suya
    illustration: oden
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [baked-plantain, white-rice, lime-cabbage-slaw]
    ingredients:
      {
        beef_sirloin: 680,
        peanuts: 40,
        red_onion: 110,
        tomato: 240,
        paprika: 7,
        cayenne: 3,
        ground_ginger: 4,
        oil: 8,
        salt: 4.5,
      }
    steps:
      - Grind the peanuts to a powder with the spices and salt.
      - Thread thin strips of beef onto skewers, brush with the oil and press into the powder.
      - Grill on high for 3 minutes a side and serve with the sliced onion and tomatoes.

  - id: egusi-soup-with-fish
    title: Egusi soup with fish
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: freezer
    sideIds: [boiled-yam, white-rice]
    ingredients:
      {
        tilapia: 560,
        egusi: 100,
        spinach: 350,
        red_pepper: 240,
        onion: 110,
        scotch_bonnet: 10,
        palm_oil: 12,
        water: 500,
        salt: 4.5,
      }
    steps:
      - Blend the peppers, onion and chili and fry in the palm oil for 8 minutes.
      - Moisten the egusi to a paste, drop it in by the spoonful with the water and salt, cover and cook for 15 minutes, until it forms curds.
      - Add the fish chunks for 6 minutes and the shredded spinach for 2.

  - id: red-red
    title: Red red
    illustration: beans
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: freezer
    sideIds: [baked-plantain, white-rice]
    ingredients:
      {
        black_eyed_peas: 1275,
        tomato: 360,
        onion: 160,
        ginger: 15,
        scotch_bonnet: 10,
        palm_oil: 24,
        salt: 1.5,
      }
    steps:
      - Fry the sliced onion in the palm oil for 7 minutes, until golden.
      - Add the grated ginger, chili and chopped tomatoes and cook for 8 minutes, until thick.
      - Add the drained peas and salt and simmer for 10 minutes, crushing some.

  - id: ghanaian-chicken-light-soup
    title: Ghanaian chicken light soup
    illustration: steaming_bowl
    slots: [lunch, dinner]
    minutes: 45
    servings: 4
    storage: freezer
    sideIds: [boiled-yam, white-rice]
    ingredients:
      {
        chicken_thigh: 740,
        tomato: 480,
        eggplant: 200,
        onion: 110,
        ginger: 25,
        scotch_bonnet: 10,
        water: 1200,
        salt: 5,
      }
    steps:
      - Steam the chicken with the grated ginger, salt and a ladle of the water for 8 minutes.
      - Add the remaining water with the whole tomatoes, onion, eggplant and chili and boil for 15 minutes.
      - Lift out the vegetables, blend, strain back in and simmer for 15 minutes, until the foam clears.

  - id: fish-pepper-soup
    title: Fish pepper soup
    illustration: fish
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [boiled-yam, baked-plantain]
    ingredients:
      {
        snapper: 780,
        onion: 110,
        ginger: 20,
        scotch_bonnet: 10,
        allspice: 2,
        nutmeg: 1,
        basil: 15,
        water: 1100,
        salt: 5,
      }
    steps:
      - Blend the onion, ginger and chili and boil with the water, spices and salt for 10 minutes.
      - Slide in thick pieces of fish and simmer for 7 minutes without stirring.
      - Add the shredded basil and serve very hot.

  - id: grilled-tilapia-with-pepper-sauce
    title: Grilled tilapia with pepper sauce
    illustration: fish
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [baked-plantain, boiled-yam, lime-cabbage-slaw]
    ingredients:
      {
        tilapia: 740,
        tomato: 360,
        onion: 110,
        ginger: 20,
        garlic: 9,
        scotch_bonnet: 10,
        oil: 20,
        salt: 4.5,
      }
    steps:
      - Grind the ginger and garlic with the oil and half the salt and rub over the fish. Leave for 10 minutes.
      - Grill for 4 minutes a side, until charred and flaking.
      - Crush the tomatoes, onion, chili and remaining salt into a coarse raw sauce to serve with it.

  - id: efo-riro-with-beef
    title: Efo riro with beef
    illustration: leafy_green
    slots: [lunch, dinner]
    minutes: 75
    servings: 4
    storage: freezer
    sideIds: [white-rice, boiled-yam]
    ingredients:
      {
        stewing_beef: 620,
        spinach: 600,
        red_pepper: 360,
        onion: 110,
        scotch_bonnet: 10,
        palm_oil: 22,
        water: 500,
        salt: 4.5,
      }
    steps:
      - Simmer small cubes of beef in the salted water for 50 minutes, until tender and nearly dry.
      - Pulse the peppers, onion and chili coarsely and fry in the palm oil for 12 minutes.
      - Add the beef, then the blanched, squeezed spinach, and cook for 3 minutes.

  - id: okra-soup-with-shrimp
    title: Okra soup with shrimp
    illustration: shrimp
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [boiled-yam, white-rice]
    ingredients:
      {
        shrimp: 640,
        okra: 500,
        spinach: 120,
        onion: 110,
        scotch_bonnet: 10,
        palm_oil: 24,
        water: 550,
        salt: 4,
      }
    steps:
      - Boil the minced onion and chili with the water, palm oil and salt for 6 minutes.
      - Add the finely chopped okra and cook uncovered for 5 minutes, until it draws.
      - Add the shrimp and shredded spinach for 3 minutes.

  - id: kedjenou-chicken
    title: Kedjenou chicken
    illustration: poultry_leg
    slots: [lunch, dinner]
    minutes: 55
    servings: 4
    storage: freezer
    sideIds: [white-rice, millet, boiled-yam]
    ingredients:
      {
        chicken_breast: 700,
        eggplant: 300,
        tomato: 360,
        onion: 220,
        ginger: 20,
        thyme: 2,
        scotch_bonnet: 10,
        oil: 22,
        salt: 5,
      }
    steps:
      - Layer the chopped vegetables, large pieces of chicken, ginger, thyme, whole chili, oil and salt in a heavy pot. Add no water.
      - Seal with foil and a lid and cook on low for 40 minutes.
      - Shake the pot every 10 minutes instead of opening it; the vegetables melt into a sauce.

  - id: waakye-with-boiled-eggs
    title: Waakye with boiled eggs
    illustration: cooked_rice
    slots: [lunch, dinner]
    minutes: 65
    servings: 4
    sideIds: [lime-cabbage-slaw]
    ingredients:
      {
        dry_black_eyed_peas: 200,
        white_rice: 160,
        egg: 400,
        canned_tomato: 400,
        onion: 110,
        cayenne: 2,
        baking_soda: 1,
        oil: 12,
        water: 1200,
        salt: 5,
      }
    steps:
      - Simmer the peas with the water and baking soda for 35 minutes, until almost tender and the water is brown.
      - Add the rice and most of the salt, cover and cook on low for 18 minutes. Boil the eggs for 9.
      - Fry the chopped onion, tomatoes, cayenne and remaining salt in the oil for 15 minutes and serve over the rice and eggs.

  - id: awara-in-pepper-sauce
    title: Awara in pepper sauce
    illustration: hot_pepper
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [white-rice, baked-plantain, lime-cabbage-slaw]
    ingredients:
      { tofu: 760, red_pepper: 240, tomato: 360, scotch_bonnet: 10, thyme: 1, oil: 12, salt: 4.5 }
    steps:
      - Salt the cubed tofu and fry it in the oil for 10 minutes, until golden all over. Lift out.
      - Pulse the peppers, tomatoes and chili and reduce in the pan with the thyme for 10 minutes.
      - Turn the tofu in the sauce for 3 minutes.

  - id: ewa-riro
    title: Ewa riro
    illustration: beans
    slots: [lunch, dinner]
    minutes: 65
    servings: 4
    storage: freezer
    sideIds: [baked-plantain, white-rice, lime-cabbage-slaw]
    ingredients:
      {
        dry_black_eyed_peas: 340,
        red_pepper: 240,
        tomato: 240,
        scotch_bonnet: 10,
        palm_oil: 22,
        water: 1400,
        salt: 5,
      }
    steps:
      - Simmer the peas in the water for 45 minutes, until they mash between two fingers.
      - Blend the peppers, tomatoes and chili and fry in the palm oil for 10 minutes.
      - Stir into the peas with the salt and cook for 10 minutes, until creamy.

  - id: groundnut-stew-with-soy-mince
    title: Groundnut stew with soy mince
    illustration: peanuts
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: freezer
    sideIds: [white-rice, millet]
    ingredients:
      {
        soy_mince: 190,
        peanut_butter: 64,
        canned_tomato: 400,
        collards: 240,
        cayenne: 2,
        thyme: 1,
        water: 950,
        salt: 4.5,
      }
    steps:
      - Simmer the tomatoes with the cayenne and thyme for 5 minutes.
      - Whisk in the peanut butter and water, add the dry mince and salt and cook for 12 minutes.
      - Add the shredded collards for 8 minutes, until tender and the sauce is thick.

  - id: moi-moi-with-egg
    title: Moi moi with egg
    illustration: tamale
    slots: [breakfast, lunch]
    minutes: 300
    servings: 4
    storage: freezer
    ingredients:
      {
        dry_black_eyed_peas: 260,
        egg: 200,
        red_pepper: 240,
        onion: 110,
        scotch_bonnet: 5,
        oil: 16,
        water: 320,
        salt: 4,
      }
    steps:
      - Soak the peas for 4 hours and rub off their skins. Boil the eggs for 9 minutes and peel.
      - Blend the peas with the peppers, onion, chili, oil, water and salt until completely smooth.
      - Pour into four greased ramekins, sink an egg in each, cover and steam for 45 minutes, until a knife comes out clean.

  - id: nigerian-egg-sauce
    title: Nigerian egg sauce
    illustration: cooking
    slots: [breakfast]
    minutes: 15
    servings: 2
    sideIds: [boiled-yam, baked-plantain, sourdough-toast]
    ingredients:
      {
        egg: 150,
        egg_white: 260,
        tomato: 200,
        red_pepper: 60,
        onion: 55,
        scotch_bonnet: 3,
        oil: 8,
        salt: 1.5,
      }
    steps:
      - Fry the chopped onion, pepper, chili and tomatoes in the oil for 6 minutes, until the liquid has gone.
      - Pour in the beaten, salted eggs and whites and leave for 1 minute.
      - Fold gently for 2 minutes, until just set.

  - id: thiakry
    title: Thiakry
    illustration: bowl_with_spoon
    slots: [breakfast]
    minutes: 30
    servings: 2
    storage: fridge
    ingredients: { millet: 80, greek_yogurt: 440, raisins: 24, honey: 14, nutmeg: 0.5, water: 200 }
    steps:
      - Simmer the millet in the water, covered, for 18 minutes and spread it out to cool.
      - Beat the yogurt with the honey and nutmeg.
      - Fold in the millet and raisins and serve cold.

  - id: ndambe-bean-sandwich
    title: Ndambé bean sandwich
    illustration: baguette_bread
    slots: [breakfast, lunch]
    minutes: 15
    servings: 2
    storage: fridge
    ingredients:
      { black_eyed_peas: 425, baguette: 130, tomato_paste: 30, vinegar: 8, cayenne: 1, oil: 10 }
    steps:
      - Fry the tomato paste and cayenne in the oil for 2 minutes, until dark.
      - Add the peas with half their liquid and simmer for 8 minutes, until thick. Add the vinegar.
      - Spoon into the split bread just before eating.

  - id: gbegiri-with-greens
    title: Gbegiri with greens
    illustration: steaming_bowl
    slots: [lunch, dinner]
    minutes: 60
    servings: 4
    storage: freezer
    sideIds: [white-rice, steamed-broccoli]
    ingredients:
      {
        dry_black_eyed_peas: 400,
        water: 1700,
        spinach: 450,
        scotch_bonnet: 6,
        smoked_paprika: 3,
        palm_oil: 18,
        salt: 5,
      }
    steps:
      - Boil peeled black-eyed peas in the water for 45 minutes, until they fall apart.
      - Blend them with the seeded scotch bonnet and return the soup to the pot.
      - Add the palm oil, paprika and salt, simmer for 8 minutes and serve with the spinach, steamed and chopped.

  - id: adalu
    title: Adalu, beans and corn
    illustration: ear_of_corn
    slots: [lunch, dinner]
    minutes: 60
    servings: 4
    storage: freezer
    sideIds: [baked-plantain, green-salad]
    ingredients:
      {
        dry_black_eyed_peas: 380,
        water: 1400,
        corn: 250,
        red_pepper: 240,
        spinach: 200,
        scotch_bonnet: 6,
        palm_oil: 20,
        salt: 5,
      }
    steps:
      - Simmer the beans in the water for 40 minutes, until little liquid is left.
      - Blend the peppers with the seeded scotch bonnet and add them with the corn, palm oil and salt.
      - Cook on low for 15 minutes, stirring so that it turns creamy, and fold in the spinach.

  - id: egusi-with-white-beans
    title: Egusi stew with white beans
    illustration: leafy_green
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: freezer
    sideIds: [white-rice, steamed-broccoli]
    ingredients:
      {
        white_beans: 900,
        egusi: 110,
        spinach: 500,
        tomato: 250,
        red_pepper: 120,
        scotch_bonnet: 6,
        water: 400,
        palm_oil: 10,
        salt: 3,
      }
    steps:
      - Purée the tomatoes, pepper and seeded scotch bonnet and fry in the palm oil for 8 minutes.
      - Wet the ground egusi to a paste, drop it in by the spoonful, add the water and leave covered for 12 minutes.
      - Fold in the drained beans, spinach and salt and heat through for 5 minutes.

  - id: lentil-and-okra-pepper-stew
    title: Lentil and okra pepper stew
    illustration: hot_pepper
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: freezer
    sideIds: [millet, green-salad]
    ingredients:
      {
        lentils: 380,
        water: 1200,
        okra: 400,
        canned_tomato: 400,
        scotch_bonnet: 6,
        thyme: 2,
        ground_ginger: 3,
        palm_oil: 14,
        salt: 4,
      }
    steps:
      - Fry the tomatoes with the thyme and ginger in the palm oil until they lose their raw smell.
      - Add the lentils, water and the whole, pricked scotch bonnet and simmer for 25 minutes.
      - Add the sliced okra and salt, cook for 7 minutes and fish out the chili.
