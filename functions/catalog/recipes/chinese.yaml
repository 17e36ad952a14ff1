cuisine: chinese
recipes:
  - id: kung-pao-chicken
    title: Kung pao chicken
    illustration: takeout_box
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, brown-rice, sesame-bok-choy]
    ingredients:
      {
        chicken_breast: 640,
        red_pepper: 240,
        peanuts: 50,
        scallion: 60,
        garlic: 9,
        soy_sauce: 45,
        rice_vinegar: 24,
        sugar: 12,
        cornstarch: 12,
        sichuan_pepper: 2,
        chili_flakes: 3,
        oil: 16,
      }
    steps:
      - Toss the diced chicken with the cornstarch and a third of the soy sauce.
      - Sizzle the chili and Sichuan pepper in the oil for 15 seconds and stir-fry the chicken for 4 minutes.
      - Add the diced peppers, scallions and garlic for 2 minutes.
      - Add the vinegar, sugar, remaining soy sauce and peanuts and toss for 1 minute, until glossy.

  - id: beef-and-broccoli
    title: Beef and broccoli
    illustration: broccoli
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, brown-rice]
    ingredients:
      {
        flank_steak: 600,
        broccoli: 550,
        garlic: 12,
        ginger: 15,
        soy_sauce: 55,
        cornstarch: 14,
        sugar: 8,
        oil: 16,
        water: 120,
      }
    steps:
      - Slice the beef thinly across the grain and toss with the cornstarch and half the soy sauce.
      - Steam the florets in the wok with the water for 3 minutes and tip out with the liquid.
      - Sear the beef in the oil for 2 minutes and add the minced garlic and ginger.
      - Return the broccoli with the sugar and remaining soy sauce and toss until thickened.

  - id: mapo-tofu
    title: Mapo tofu
    illustration: hot_pepper
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, sesame-bok-choy]
    ingredients:
      {
        soft_tofu: 800,
        ground_pork: 260,
        doubanjiang: 45,
        garlic: 12,
        scallion: 40,
        sichuan_pepper: 3,
        cornstarch: 12,
        oil: 8,
        water: 280,
      }
    steps:
      - Fry the pork in the oil for 5 minutes, until crisp, then the bean paste and garlic for 1, until the oil turns red.
      - Add most of the water and the cubed tofu and simmer for 6 minutes, nudging gently.
      - Thicken with the cornstarch mixed with the remaining water and top with the scallions and ground Sichuan pepper.

  - id: steamed-fish-with-ginger-and-scallion
    title: Steamed fish with ginger and scallion
    illustration: fish
    slots: [lunch, dinner]
    minutes: 20
    servings: 2
    sideIds: [jasmine-rice, sesame-bok-choy]
    ingredients: { cod: 380, bok_choy: 200, ginger: 15, scallion: 40, tamari: 20, oil: 14 }
    steps:
      - Lay the fish and halved bok choy on a plate with half the shredded ginger and steam for 8 minutes, until it flakes.
      - Pour off the liquid, add the tamari and heap on the shredded scallions and remaining ginger.
      - Heat the oil until it shimmers and pour it over.

  - id: white-cut-chicken-with-ginger-oil
    title: White-cut chicken with ginger oil
    illustration: poultry_leg
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, sesame-bok-choy]
    ingredients:
      {
        chicken_breast: 720,
        cucumber: 300,
        ginger: 45,
        scallion: 80,
        oil: 28,
        water: 1500,
        salt: 6,
      }
    steps:
      - Bring the water to a boil with a few ginger slices and half the salt, add the chicken and simmer for 5 minutes.
      - Cover, turn off the heat and leave for 20 minutes, until 74°C (165°F) inside. Chill in cold water and slice.
      - Mince the remaining ginger with the scallions and salt, scald with the smoking oil and serve with the chicken and cucumber.

  - id: shrimp-with-snow-peas
    title: Shrimp with snow peas
    illustration: shrimp
    slots: [lunch, dinner]
    minutes: 15
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, brown-rice]
    ingredients:
      {
        shrimp: 680,
        snow_peas: 400,
        garlic: 12,
        ginger: 12,
        cornstarch: 10,
        white_pepper: 1,
        oil: 24,
        water: 80,
        salt: 3.5,
      }
    steps:
      - Dry the shrimp and toss with the cornstarch, pepper and salt.
      - Stir-fry in the oil for 2 minutes, until just pink, and lift out.
      - Fry the garlic, ginger and snow peas for 2 minutes, return the shrimp with the water and toss until lightly glazed.

  - id: tomato-and-egg-stir-fry
    title: Tomato and egg stir-fry
    illustration: tomato
    slots: [lunch, dinner]
    minutes: 15
    servings: 2
    sideIds: [jasmine-rice, brown-rice]
    ingredients: { egg: 250, egg_white: 100, tomato: 360, scallion: 20, sugar: 4, oil: 8, salt: 2 }
    steps:
      - Scramble the eggs and whites with half the salt in the oil for 1 minute, until barely set, and lift out.
      - Cook the tomato wedges with the sugar and remaining salt for 4 minutes, until saucy.
      - Fold the eggs back in with the sliced scallions.

  - id: char-siu-pork
    title: Char siu pork
    illustration: meat_on_bone
    slots: [dinner]
    minutes: 55
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, sesame-bok-choy]
    ingredients:
      {
        pork_tenderloin: 700,
        bok_choy: 400,
        hoisin: 48,
        soy_sauce: 30,
        honey: 24,
        five_spice: 2,
        oil: 10,
      }
    steps:
      - Mix the hoisin, soy sauce, honey and five-spice and marinate the pork in two thirds of it for 25 minutes.
      - Roast on a rack at 220°C (425°F) for 20 minutes, brushing twice with the reserved glaze, to 63°C (145°F).
      - Stir-fry the bok choy in the oil for 3 minutes and serve with the sliced pork.

  - id: cumin-lamb
    title: Cumin lamb
    illustration: cut_of_meat
    slots: [lunch, dinner]
    minutes: 20
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, sesame-bok-choy]
    ingredients:
      {
        lamb: 640,
        onion: 220,
        green_pepper: 240,
        cumin: 12,
        chili_flakes: 4,
        cornstarch: 10,
        cilantro: 20,
        oil: 18,
        salt: 4.5,
      }
    steps:
      - Slice the lamb thinly and toss with the cornstarch and salt.
      - Sear in the smoking oil in two batches, 2 minutes each.
      - Char the sliced onions and peppers for 3 minutes, return the lamb with the crushed cumin and chili for 1 minute and add the cilantro.

  - id: chicken-chow-mein
    title: Chicken chow mein
    illustration: takeout_box
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    ingredients:
      {
        chicken_breast: 560,
        egg_noodles: 240,
        cabbage: 300,
        bean_sprouts: 200,
        scallion: 60,
        soy_sauce: 65,
        oil: 20,
        sesame_oil: 6,
      }
    steps:
      - Boil the noodles for 4 minutes, rinse and toss with the sesame oil.
      - Stir-fry the sliced chicken in the oil for 4 minutes and the shredded cabbage for 2.
      - Add the noodles and let them catch for 2 minutes, then toss with the soy sauce, sprouts and scallions for 1 more.

  - id: home-style-braised-tofu
    title: Home-style braised tofu
    illustration: shallow_pan_of_food
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, brown-rice, sesame-bok-choy]
    ingredients:
      {
        tofu: 720,
        green_pepper: 240,
        red_pepper: 120,
        tamari: 45,
        sugar: 8,
        cornstarch: 8,
        chili_flakes: 2,
        oil: 10,
        water: 200,
      }
    steps:
      - Cut the tofu into triangles and fry in the oil for 4 minutes a side, until golden.
      - Add the peppers, cut in squares, and the chili and toss for 2 minutes.
      - Whisk the tamari, sugar, cornstarch and water, pour in and simmer for 4 minutes, until it coats the tofu.

  - id: buddhas-delight
    title: Buddha's delight
    illustration: leafy_green
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, brown-rice]
    ingredients:
      {
        tofu: 600,
        napa_cabbage: 500,
        snow_peas: 200,
        edamame: 200,
        glass_noodles: 50,
        tamari: 50,
        sesame_oil: 10,
        water: 250,
      }
    steps:
      - Soak the noodles in hot water for 8 minutes and snip them short.
      - Brown the cubed tofu in the sesame oil for 6 minutes and wilt the chopped cabbage with it.
      - Add the edamame, snow peas, noodles, tamari and water, cover and braise for 6 minutes.

  - id: five-spice-seitan-with-green-beans
    title: Five-spice seitan with green beans
    illustration: pea_pod
    slots: [lunch, dinner]
    minutes: 50
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, brown-rice]
    ingredients:
      {
        wheat_gluten: 200,
        chickpea_flour: 40,
        green_beans: 500,
        five_spice: 3,
        chili_flakes: 2,
        rice_vinegar: 15,
        sugar: 8,
        oil: 28,
        water: 230,
        salt: 4.5,
      }
    steps:
      - Knead the gluten, flour, five-spice, water and most of the salt for 3 minutes, flatten and steam for 25 minutes.
      - Blister the beans in half the oil for 7 minutes and lift out.
      - Fry thin slices of the seitan in the rest for 4 minutes, until crisp, and toss with the beans, chili, vinegar, sugar and remaining salt.

  - id: hot-and-sour-soup
    title: Hot and sour soup
    illustration: steaming_bowl
    slots: [lunch, dinner]
    minutes: 20
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice]
    ingredients:
      {
        tofu: 500,
        egg: 200,
        shiitake: 200,
        bamboo_shoots: 140,
        soy_sauce: 55,
        rice_vinegar: 60,
        white_pepper: 3,
        cornstarch: 28,
        water: 1400,
        salt: 2,
      }
    steps:
      - Simmer the sliced mushrooms, bamboo and tofu strips in the water with the soy sauce and salt for 8 minutes.
      - Stir in the cornstarch, slaked in a little cold water, and boil for 1 minute.
      - Trickle in the beaten eggs, turn off the heat and add the vinegar and pepper.

  - id: egg-fried-rice-with-edamame
    title: Egg fried rice with edamame
    illustration: cooked_rice
    slots: [lunch, dinner]
    minutes: 35
    servings: 2
    sideIds: [sesame-bok-choy]
    ingredients:
      { jasmine_rice: 100, egg: 200, edamame: 180, scallion: 40, tamari: 20, oil: 8, water: 160 }
    steps:
      - Steam the rice in the water for 12 minutes and spread it out for 15 to dry.
      - Scramble the eggs in the oil, add the rice and edamame and toss over high heat for 4 minutes, until the grains jump.
      - Season with the tamari and sliced scallions.

  - id: sesame-noodles-with-shredded-chicken
    title: Sesame noodles with shredded chicken
    illustration: steaming_bowl
    slots: [lunch]
    minutes: 25
    servings: 2
    storage: fridge
    ingredients:
      {
        chicken_breast: 280,
        wheat_noodles: 110,
        cucumber: 200,
        tahini: 26,
        soy_sauce: 24,
        rice_vinegar: 15,
        chili_flakes: 1,
        water: 40,
      }
    steps:
      - Poach the chicken at a bare simmer for 15 minutes and shred it.
      - Boil the noodles for 3 minutes and rinse until cold.
      - Whisk the tahini, soy sauce, vinegar, chili and water and toss with the noodles, chicken and cucumber matchsticks.

  - id: chicken-congee
    title: Chicken congee
    illustration: bowl_with_spoon
    slots: [breakfast]
    minutes: 55
    servings: 4
    storage: fridge
    ingredients:
      {
        chicken_breast: 520,
        jasmine_rice: 200,
        ginger: 25,
        scallion: 40,
        sesame_oil: 14,
        white_pepper: 1,
        water: 2000,
        salt: 5,
      }
    steps:
      - Simmer the rinsed rice, shredded ginger and water for 40 minutes, stirring now and then, until the grains burst.
      - Add the thinly sliced, salted chicken and cook for 5 minutes, until white throughout.
      - Top with the scallions, pepper and sesame oil.

  - id: steamed-egg-custard-with-shrimp
    title: Steamed egg custard with shrimp
    illustration: custard
    slots: [breakfast]
    minutes: 20
    servings: 2
    sideIds: [jasmine-rice]
    ingredients: { egg: 200, shrimp: 160, scallion: 10, sesame_oil: 4, water: 300, salt: 1.5 }
    steps:
      - Beat the eggs with the warm water and salt and strain into two bowls.
      - Cover and steam gently for 8 minutes, lay on the shrimp and steam for 5 more, until set with a slight wobble.
      - Finish with the scallion and sesame oil.

  - id: savory-tofu-pudding
    title: Savory tofu pudding
    illustration: bowl_with_spoon
    slots: [breakfast]
    minutes: 12
    servings: 2
    ingredients:
      {
        soft_tofu: 600,
        edamame: 160,
        tamari: 20,
        rice_vinegar: 8,
        cornstarch: 6,
        cilantro: 6,
        chili_flakes: 1,
        water: 200,
      }
    steps:
      - Steam the tofu in two bowls for 6 minutes, until hot through.
      - Boil the edamame in the water with the tamari for 4 minutes and thicken with the slaked cornstarch.
      - Ladle over the tofu and add the vinegar, chili and cilantro.

  - id: millet-and-mung-bean-porridge
    title: Millet and mung bean porridge
    illustration: bowl_with_spoon
    slots: [breakfast]
    minutes: 45
    servings: 2
    storage: fridge
    ingredients: { millet: 80, moong_dal: 90, dates: 30, pumpkin_seeds: 14, water: 1000 }
    steps:
      - Boil the rinsed mung beans in the water for 15 minutes.
      - Add the millet and chopped dates and simmer for 25 minutes, until the beans split and the porridge is creamy.
      - Scatter with the pumpkin seeds.

  - id: broad-beans-with-mustard-greens
    title: Broad bean mash with mustard greens
    illustration: leafy_green
    slots: [lunch, dinner]
    minutes: 55
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, sesame-bok-choy]
    ingredients:
      {
        dry_fava_beans: 400,
        water: 1200,
        mustard_greens: 400,
        red_chili: 15,
        white_pepper: 1,
        rice_vinegar: 15,
        sesame_oil: 8,
        oil: 14,
        salt: 4,
      }
    steps:
      - Boil split, skinned fava beans in the water for 40 minutes and crush them roughly.
      - Rub the minced greens with the salt, leave for 10 minutes and stir-fry them with the chili in the oil.
      - Add the beans and turn them in the wok until sandy, then season with the pepper, vinegar and sesame oil.

  - id: dry-fried-green-beans-with-lentils
    title: Dry-fried green beans with lentils
    illustration: pea_pod
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, steamed-broccoli]
    ingredients:
      {
        lentils: 360,
        water: 900,
        green_beans: 600,
        sichuan_pepper: 2,
        chili_flakes: 3,
        five_spice: 2,
        rice_vinegar: 15,
        oil: 22,
        salt: 4,
      }
    steps:
      - Cook the lentils in the water for 20 minutes, drain them and let them steam dry.
      - Sear the green beans in half the oil in a hot wok for 8 minutes, until wrinkled, and lift them out.
      - Fry the spices and lentils in the rest of the oil until crisp at the edges, then return the beans with the salt and vinegar.

  - id: yunnan-red-beans-with-cabbage
    title: Yunnan sour red bean soup
    illustration: steaming_bowl
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: freezer
    sideIds: [jasmine-rice, sesame-bok-choy]
    ingredients:
      {
        kidney_beans: 1250,
        napa_cabbage: 500,
        tomato: 250,
        water: 800,
        star_anise: 1,
        chili_flakes: 2,
        rice_vinegar: 45,
        oil: 18,
        salt: 2,
      }
    steps:
      - Scent the oil with the star anise and chili, then stir-fry the shredded cabbage and tomato wedges for 4 minutes.
      - Add the drained beans, salt and water and boil briskly for 15 minutes, until the broth clouds.
      - Sour it with the vinegar off the heat.

  - id: chongqing-pea-noodles
    title: Chongqing pea noodles
    illustration: steaming_bowl
    slots: [lunch, dinner]
    minutes: 55
    servings: 4
    storage: fridge
    ingredients:
      {
        split_peas: 340,
        water: 1200,
        rice_noodles: 140,
        bok_choy: 500,
        tahini: 40,
        sichuan_pepper: 2,
        chili_flakes: 4,
        rice_vinegar: 30,
        oil: 14,
        salt: 5,
      }
    steps:
      - Stew yellow split peas in the water for 40 minutes, to a loose, ladleable mash.
      - Heat the oil, pour it over the chili and Sichuan pepper and stir in the tahini, vinegar and salt.
      - Boil the noodles with the bok choy for the last minute, toss with the sauce and bury them under the peas.

  - id: tomato-and-white-bean-stir-fry
    title: Tomato and white bean stir-fry
    illustration: tomato
    slots: [lunch, dinner]
    minutes: 20
    servings: 4
    storage: fridge
    sideIds: [jasmine-rice, sesame-bok-choy]
    ingredients:
      {
        white_beans: 1200,
        tomato: 600,
        snow_peas: 250,
        sugar: 8,
        white_pepper: 1,
        cornstarch: 8,
        water: 100,
        sesame_oil: 6,
        oil: 14,
        salt: 2,
      }
    steps:
      - Stir-fry the tomato wedges with the sugar and salt in the oil until they slump into a sauce.
      - Add the drained beans and snow peas and toss over high heat for 4 minutes.
      - Thicken with the cornstarch stirred into the water, and finish with the pepper and sesame oil.

  - id: xinjiang-cumin-lentils
    title: Xinjiang cumin lentils with peppers
    illustration: hot_pepper
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: freezer
    sideIds: [jasmine-rice, steamed-broccoli]
    ingredients:
      {
        lentils: 390,
        water: 1000,
        green_pepper: 240,
        celery: 160,
        cilantro: 30,
        cumin: 12,
        chili_flakes: 4,
        sichuan_pepper: 1,
        oil: 20,
        salt: 4,
      }
    steps:
      - Boil the lentils in the water for 20 minutes and drain. Toast the cumin and Sichuan pepper and crush them coarsely.
      - Sear strips of pepper and celery in the oil in a very hot wok for 2 minutes.
      - Add the lentils, crushed spices, chili and salt, toss until dry and fragrant and fold in the cilantro.
