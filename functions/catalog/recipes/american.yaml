cuisine: american
recipes:
  - id: turkey-and-bean-chili
    title: Turkey and bean chili
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 45
    servings: 4
    storage: freezer
    sideIds: [white-rice, baked-sweet-potato, green-salad]
    ingredients:
      {
        ground_turkey: 520,
        kidney_beans: 520,
        canned_tomato: 800,
        onion: 110,
        green_pepper: 120,
        chili_powder: 14,
        cumin: 4,
        oil: 8,
        salt: 3.5,
      }
    steps:
      - Brown the turkey in the oil for 6 minutes, breaking it up.
      - Add the diced onion and pepper for 5 minutes, then the spices for 1.
      - Add the tomatoes, drained beans and salt and simmer for 28 minutes, until a spoon leaves a trail.

  - id: sheet-pan-chicken-with-broccoli
    title: Sheet-pan chicken with broccoli
    illustration: poultry_leg
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [baked-sweet-potato, roast-potatoes, brown-rice]
    ingredients:
      {
        chicken_breast: 700,
        broccoli: 550,
        smoked_paprika: 6,
        garlic_powder: 4,
        lemon_juice: 24,
        olive_oil: 24,
        salt: 4.5,
      }
    steps:
      - Heat the oven to 220°C (425°F) and pound the chicken to an even 2 cm.
      - Rub it with half the oil, the spices and most of the salt, and toss the florets with the rest.
      - Roast together for 18 minutes, until the chicken reaches 74°C (165°F). Rest for 5 minutes and add the lemon juice.

  - id: classic-cheeseburger
    title: Classic cheeseburger
    illustration: hamburger
    slots: [lunch, dinner]
    minutes: 20
    servings: 2
    sideIds: [green-salad, lime-cabbage-slaw]
    ingredients:
      {
        ground_beef: 260,
        burger_bun: 100,
        cheddar: 36,
        tomato: 60,
        lettuce: 30,
        pickles: 30,
        mustard: 10,
        salt: 1.5,
      }
    steps:
      - Shape two patties slightly wider than the buns, dimple the centers and salt them.
      - Sear in a very hot pan for 4 minutes a side, to 71°C (160°F), melting the cheese on top for the last minute.
      - Toast the buns in the pan and stack with the mustard, pickles, tomato and lettuce.

  - id: seared-steak-with-green-beans
    title: Seared steak with green beans
    illustration: cut_of_meat
    slots: [dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [roast-potatoes, baked-sweet-potato, green-salad]
    ingredients:
      { beef_sirloin: 680, green_beans: 500, garlic: 9, black_pepper: 3, oil: 20, salt: 4.5 }
    steps:
      - Dry the steaks and season with the salt and pepper. Boil the beans for 4 minutes and drain.
      - Sear the steaks in the smoking oil for 3 minutes a side for medium and rest them for 5.
      - Toss the beans and sliced garlic in the same pan for 2 minutes and serve with the steak, cut across the grain.

  - id: chicken-noodle-soup
    title: Chicken noodle soup
    illustration: steaming_bowl
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: fridge
    ingredients:
      {
        chicken_breast: 560,
        egg_noodles: 200,
        carrot: 180,
        celery: 120,
        onion: 110,
        chicken_broth: 900,
        water: 600,
        thyme: 1,
        oil: 14,
      }
    steps:
      - Soften the diced onion, carrots and celery in the oil for 6 minutes.
      - Add the broth, water, thyme and whole chicken breasts and poach at a bare simmer for 16 minutes.
      - Lift out and shred the chicken, boil the noodles in the soup for 7 minutes and return the meat.

  - id: blackened-tilapia-with-corn
    title: Blackened tilapia with corn
    illustration: fish
    slots: [lunch, dinner]
    minutes: 20
    servings: 4
    storage: fridge
    sideIds: [white-rice, lime-cabbage-slaw, baked-sweet-potato]
    ingredients:
      {
        tilapia: 700,
        corn: 350,
        red_pepper: 120,
        smoked_paprika: 8,
        thyme: 2,
        cayenne: 1,
        lime_juice: 30,
        oil: 22,
        salt: 4,
      }
    steps:
      - Mix the spices with the salt and press onto the dry fillets.
      - Char the corn and diced pepper in half the oil for 6 minutes and tip out.
      - Sear the fish in the remaining oil for 3 minutes a side, until nearly black outside and flaking, and add the lime juice.

  - id: maple-mustard-salmon
    title: Maple mustard salmon
    illustration: fish
    slots: [lunch, dinner]
    minutes: 25
    servings: 4
    storage: fridge
    sideIds: [quinoa, baked-sweet-potato]
    ingredients:
      { salmon: 560, brussels_sprouts: 500, mustard: 30, maple_syrup: 24, olive_oil: 8, salt: 3 }
    steps:
      - Roast the halved sprouts with the oil and salt at 210°C (410°F) for 10 minutes.
      - Add the salmon to the tray and spread with the mustard mixed with the syrup.
      - Roast for 11 minutes, until the glaze bubbles and the fish flakes.

  - id: barbecue-pork-tenderloin
    title: Barbecue pork tenderloin
    illustration: meat_on_bone
    slots: [dinner]
    minutes: 35
    servings: 4
    storage: fridge
    sideIds: [baked-sweet-potato, lime-cabbage-slaw]
    ingredients:
      {
        pork_tenderloin: 700,
        barbecue_sauce: 90,
        green_beans: 400,
        smoked_paprika: 5,
        oil: 16,
        salt: 3.5,
      }
    steps:
      - Rub the pork with the paprika and salt and sear it all over in the oil for 5 minutes.
      - Add the beans to the pan, brush the pork with half the sauce and roast at 200°C (400°F) for 16 minutes, to 63°C (145°F).
      - Brush with the remaining sauce, rest for 5 minutes and slice.

  - id: shrimp-jambalaya
    title: Shrimp jambalaya
    illustration: shallow_pan_of_food
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    sideIds: [green-salad]
    ingredients:
      {
        shrimp: 600,
        white_rice: 240,
        canned_tomato: 400,
        onion: 110,
        green_pepper: 120,
        celery: 80,
        smoked_paprika: 6,
        thyme: 2,
        cayenne: 1,
        oil: 24,
        water: 420,
        salt: 4,
      }
    steps:
      - Cook the diced onion, pepper and celery in the oil for 7 minutes.
      - Stir in the spices and rice, add the tomatoes, water and salt, cover and simmer for 18 minutes.
      - Bury the shrimp in the rice, cover for 5 minutes, until pink, and fluff.

  - id: turkey-and-avocado-sandwich
    title: Turkey and avocado sandwich
    illustration: sandwich
    slots: [lunch]
    minutes: 10
    servings: 2
    ingredients:
      {
        whole_wheat_bread: 128,
        sliced_turkey: 220,
        avocado: 70,
        tomato: 120,
        lettuce: 40,
        mustard: 10,
      }
    steps:
      - Toast the bread for 2 minutes.
      - Mash the avocado onto two slices and spread the mustard on the others.
      - Fold the turkey on loosely, add the sliced tomato and lettuce, close and halve.

  - id: chicken-cobb-salad
    title: Chicken Cobb salad
    illustration: green_salad
    slots: [lunch]
    minutes: 25
    servings: 2
    storage: fridge
    sideIds: [sourdough-toast, baked-sweet-potato]
    ingredients:
      {
        chicken_breast: 280,
        egg: 100,
        lettuce: 200,
        cherry_tomato: 150,
        avocado: 70,
        mustard: 8,
        vinegar: 15,
        olive_oil: 8,
        salt: 2,
      }
    steps:
      - Boil the eggs for 9 minutes, then cool and quarter them.
      - Sear the salted chicken in half the oil for 6 minutes a side, until cooked through, and dice it.
      - Arrange in rows on the chopped lettuce with the tomatoes and avocado, and dress with the mustard, vinegar and remaining oil when serving.

  - id: smoky-three-bean-chili
    title: Smoky three-bean chili
    illustration: beans
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: freezer
    sideIds: [brown-rice, baked-sweet-potato, green-salad]
    ingredients:
      {
        kidney_beans: 260,
        black_beans: 425,
        pinto_beans: 275,
        soy_mince: 110,
        canned_tomato: 800,
        green_pepper: 240,
        cumin: 5,
        smoked_paprika: 7,
        oil: 20,
        water: 350,
        salt: 3.5,
      }
    steps:
      - Fry the diced peppers in the oil for 5 minutes and add the spices for 30 seconds.
      - Add the tomatoes, dry soy mince, water and salt and simmer for 10 minutes, until the mince swells.
      - Add the drained beans and cook for 15 minutes more, until thick.

  - id: smoky-tempeh-with-collard-greens
    title: Smoky tempeh with collard greens
    illustration: leafy_green
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: fridge
    sideIds: [baked-sweet-potato, quinoa, lime-cabbage-slaw]
    ingredients:
      {
        tempeh: 560,
        collards: 400,
        tomato_paste: 45,
        maple_syrup: 20,
        vinegar: 25,
        smoked_paprika: 6,
        oil: 8,
        water: 200,
        salt: 4,
      }
    steps:
      - Slice the tempeh and simmer it in the water for 6 minutes to remove any bitterness. Lift it out and wilt the shredded collards in the same pan for 8 minutes.
      - Brown the tempeh in the oil for 3 minutes a side.
      - Add the tomato paste, syrup, vinegar, paprika and salt with a splash of the greens' liquid and turn until sticky.

  - id: split-pea-soup
    title: Split pea soup
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 70
    servings: 4
    storage: freezer
    sideIds: [sourdough-toast, green-salad]
    ingredients:
      {
        split_peas: 360,
        celery: 160,
        thyme: 2,
        smoked_paprika: 4,
        bay_leaf: 0.4,
        vinegar: 10,
        olive_oil: 20,
        water: 1700,
        salt: 5,
      }
    steps:
      - Soften the diced celery in the oil for 5 minutes with the thyme and paprika.
      - Add the rinsed peas, bay leaves and water and simmer for 55 minutes, stirring now and then, until the peas dissolve.
      - Remove the bay and season with the salt and vinegar.

  - id: overnight-oats-with-blueberries
    title: Overnight oats with blueberries
    illustration: blueberries
    slots: [breakfast]
    minutes: 245
    servings: 2
    storage: fridge
    ingredients:
      { oats: 90, greek_yogurt: 300, milk: 200, chia_seeds: 14, blueberries: 150, maple_syrup: 14 }
    steps:
      - Stir the oats, yogurt, milk, chia and syrup together.
      - Divide between jars and chill for at least 4 hours, until thick.
      - Top with the berries in the morning.

  - id: scrambled-eggs-with-avocado-toast
    title: Scrambled eggs with avocado toast
    illustration: avocado
    slots: [breakfast]
    minutes: 10
    servings: 2
    ingredients:
      { egg: 200, egg_white: 130, whole_wheat_bread: 96, avocado: 70, olive_oil: 4, salt: 1.5 }
    steps:
      - Beat the eggs and whites with the salt.
      - Stir in the oil over low heat for 3 minutes, until soft curds form.
      - Crush the avocado onto the toasted bread and spoon the eggs alongside.

  - id: cottage-cheese-pancakes
    title: Cottage cheese pancakes
    illustration: pancakes
    slots: [breakfast]
    minutes: 20
    servings: 2
    storage: freezer
    ingredients:
      { cottage_cheese: 240, egg: 150, oats: 80, baking_powder: 4, strawberries: 200, oil: 4 }
    steps:
      - Blend the cottage cheese, eggs, oats and baking powder and rest for 5 minutes.
      - Cook small ladlefuls in a lightly oiled pan for 2 minutes a side, turning when bubbles stay open.
      - Serve with the sliced strawberries.

  - id: peanut-butter-banana-oatmeal
    title: Peanut butter banana oatmeal
    illustration: banana
    slots: [breakfast]
    minutes: 10
    servings: 2
    ingredients: { oats: 100, soy_milk: 480, banana: 118, peanut_butter: 28, cinnamon: 1 }
    steps:
      - Simmer the oats in the soy milk with the cinnamon for 5 minutes, until creamy.
      - Mash in half the banana.
      - Top with the rest in slices and swirl in the peanut butter.

  - id: berry-protein-smoothie
    title: Berry protein smoothie
    illustration: cup_with_straw
    slots: [breakfast]
    minutes: 5
    servings: 2
    ingredients: { soy_milk: 550, soy_protein: 70, strawberries: 250, banana: 118, flaxseed: 14 }
    steps:
      - Pour the soy milk into a blender, then add the powder and flaxseed.
      - Add the fruit and blend for 1 minute, until smooth.
      - Drink at once, before the flaxseed thickens it.

  - id: turkey-and-sweet-potato-hash
    title: Turkey and sweet potato hash
    illustration: shallow_pan_of_food
    slots: [breakfast, lunch]
    minutes: 25
    servings: 2
    storage: fridge
    ingredients:
      {
        ground_turkey: 280,
        sweet_potato: 300,
        red_pepper: 120,
        spinach: 60,
        smoked_paprika: 3,
        oil: 6,
        salt: 2,
      }
    steps:
      - Fry the finely diced sweet potato in the oil, covered, for 10 minutes.
      - Add the turkey, diced pepper, paprika and salt and cook uncovered for 8 minutes, until browned and cooked through.
      - Wilt in the spinach.

  - id: smoked-salmon-bagel
    title: Smoked salmon bagel
    illustration: bagel
    slots: [breakfast, lunch]
    minutes: 5
    servings: 2
    ingredients: { bagel: 200, smoked_salmon: 170, cream_cheese: 36, cucumber: 80, capers: 10 }
    steps:
      - Split the bagels and toast them for 2 minutes.
      - Spread with the cream cheese and press in the capers.
      - Layer on thin cucumber slices and the salmon.

  - id: quinoa-porridge-with-apple-and-seeds
    title: Quinoa porridge with apple and seeds
    illustration: red_apple
    slots: [breakfast]
    minutes: 25
    servings: 2
    storage: fridge
    ingredients:
      {
        quinoa: 110,
        apple: 180,
        hemp_seeds: 30,
        pumpkin_seeds: 14,
        cinnamon: 2,
        maple_syrup: 10,
        water: 420,
      }
    steps:
      - Simmer the rinsed quinoa with the water, cinnamon and half the apple, grated, for 18 minutes, until soft and loose.
      - Beat in the hemp seeds and syrup.
      - Top with the remaining apple and the pumpkin seeds.

  - id: lentil-sloppy-joe-bowls
    title: Sloppy joe lentils
    illustration: pot_of_food
    slots: [lunch, dinner]
    minutes: 40
    servings: 4
    storage: freezer
    sideIds: [soft-polenta, lime-cabbage-slaw]
    ingredients:
      {
        lentils: 380,
        water: 1000,
        green_pepper: 240,
        tomato_paste: 130,
        maple_syrup: 15,
        vinegar: 20,
        smoked_paprika: 6,
        oil: 12,
        salt: 4,
      }
    steps:
      - Boil the lentils in the water for 22 minutes, until they hold their shape but crush easily.
      - Soften the diced peppers in the oil, then fry the tomato paste and paprika with them for 2 minutes.
      - Add the lentils with their liquid, the syrup, vinegar and salt, and bubble for 10 minutes, until thick and glossy.

  - id: hoppin-john-with-collards
    title: Hoppin’ John with collards
    illustration: beans
    slots: [lunch, dinner]
    minutes: 60
    servings: 4
    storage: freezer
    sideIds: [white-rice, green-salad]
    ingredients:
      {
        dry_black_eyed_peas: 380,
        water: 1400,
        collards: 400,
        celery: 120,
        green_pepper: 120,
        smoked_paprika: 5,
        thyme: 2,
        vinegar: 15,
        oil: 14,
        salt: 4,
      }
    steps:
      - Sweat the chopped celery and pepper in the oil with the paprika and thyme for 6 minutes.
      - Tip in the rinsed peas and the water and simmer, half covered, for 40 minutes.
      - Stir in ribbons of collards and the salt, cook for 12 minutes more and sharpen with the vinegar.

  - id: cajun-red-beans
    title: Cajun red beans
    illustration: beans
    slots: [lunch, dinner]
    minutes: 35
    servings: 4
    storage: freezer
    sideIds: [brown-rice, steamed-broccoli]
    ingredients:
      {
        kidney_beans: 1250,
        water: 400,
        celery: 160,
        green_pepper: 240,
        smoked_paprika: 6,
        cayenne: 1,
        thyme: 2,
        bay_leaf: 0.4,
        oil: 16,
        salt: 1,
      }
    steps:
      - Cook the diced celery and peppers in the oil over medium heat until they start to brown.
      - Add the paprika, cayenne, thyme, bay, salt, drained beans and water and simmer for 20 minutes.
      - Crush a third of the beans against the pot and stir until the gravy turns creamy.

  - id: white-bean-and-corn-chowder
    title: White bean and corn chowder
    illustration: ear_of_corn
    slots: [lunch, dinner]
    minutes: 30
    servings: 4
    storage: freezer
    sideIds: [green-salad, quinoa]
    ingredients:
      {
        white_beans: 1000,
        corn: 300,
        celery: 120,
        hemp_seeds: 80,
        kale: 150,
        water: 800,
        thyme: 2,
        black_pepper: 1,
        olive_oil: 10,
        salt: 2,
      }
    steps:
      - Blend the hemp seeds with a quarter of the drained beans and all the water to a smooth cream.
      - Soften the sliced celery with the thyme in the oil, then add the corn, the other beans and the cream.
      - Simmer gently for 12 minutes, adding the torn kale, salt and pepper for the last 5.

  - id: blueberry-pea-protein-smoothie
    title: Blueberry and hemp smoothie
    illustration: blueberries
    slots: [breakfast]
    minutes: 5
    servings: 1
    ingredients: { pea_protein: 30, blueberries: 120, banana: 118, hemp_seeds: 20, water: 280 }
    steps:
      - Blend the hemp seeds with the water for a minute, until it looks like milk.
      - Add the banana, blueberries and pea protein.
      - Blend again and drink it before it thickens.

  - id: banana-millet-porridge
    title: Banana and seed millet porridge
    illustration: banana
    slots: [breakfast]
    minutes: 25
    servings: 2
    storage: fridge
    ingredients:
      {
        millet: 130,
        water: 600,
        banana: 236,
        pea_protein: 30,
        pumpkin_seeds: 40,
        dates: 48,
        cinnamon: 2,
        salt: 0.6,
      }
    steps:
      - Simmer the millet, chopped dates, cinnamon and salt in the water for 20 minutes.
      - Off the heat, beat in one mashed banana and the pea protein, loosening with a splash of water.
      - Top with the other banana, sliced, and the pumpkin seeds.

  - id: buckwheat-protein-pancakes
    title: Buckwheat protein pancakes
    illustration: pancakes
    slots: [breakfast]
    minutes: 20
    servings: 2
    storage: freezer
    ingredients:
      {
        buckwheat_flour: 80,
        pea_protein: 66,
        banana: 118,
        flaxseed: 14,
        baking_powder: 6,
        water: 280,
        raspberries: 120,
        oil: 6,
        salt: 0.6,
      }
    steps:
      - Mash the banana with the ground flaxseed and water and leave it to thicken for 5 minutes.
      - Stir in the flour, pea protein, baking powder and salt, and fry small rounds in the oil on low heat, 3 minutes a side.
      - Crush the raspberries with a fork and spoon them over the stack.
