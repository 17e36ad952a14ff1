recipes:
  - id: basmati-rice
    title: Basmati rice
    illustration: cooked_rice
    slots: []
    minutes: 20
    servings: 2
    isStaple: true
    cookedWeightG: 340
    ingredients: { basmati_rice: 120, water: 220 }
    steps:
      - Rinse the rice until the water runs clear.
      - Bring to a boil with the water, cover and cook on the lowest heat for 11 minutes.
      - Rest off the heat for 5 minutes, then fluff with a fork.

  - id: jasmine-rice
    title: Jasmine rice
    illustration: cooked_rice
    slots: []
    minutes: 20
    servings: 2
    isStaple: true
    cookedWeightG: 320
    ingredients: { jasmine_rice: 120, water: 190 }
    steps:
      - Rinse the rice twice and drain well.
      - Boil with the water, cover and steam on low for 12 minutes, until the surface is pitted.
      - Leave covered for 5 minutes before serving.

  - id: short-grain-rice
    title: Short-grain rice
    illustration: cooked_rice
    slots: []
    minutes: 40
    servings: 2
    isStaple: true
    cookedWeightG: 300
    ingredients: { short_grain_rice: 120, water: 170 }
    steps:
      - Wash the rice in three changes of water, then soak in the measured water for 15 minutes.
      - Bring to a boil, cover and cook on low for 12 minutes.
      - Rest for 10 minutes and turn over with a wet paddle.

  - id: white-rice
    title: White rice
    illustration: cooked_rice
    slots: []
    minutes: 25
    servings: 2
    isStaple: true
    cookedWeightG: 340
    ingredients: { white_rice: 120, water: 240, salt: 0.6 }
    steps:
      - Bring the rinsed rice, water and salt to a boil.
      - Cover and simmer on low for 15 minutes, until the water is absorbed.
      - Stand for 5 minutes and fluff.

  - id: brown-rice
    title: Brown rice
    illustration: cooked_rice
    slots: []
    minutes: 35
    servings: 2
    isStaple: true
    cookedWeightG: 340
    ingredients: { brown_rice: 120, water: 700 }
    steps:
      - Boil the rice in the water, uncovered, for 28 minutes, until just tender.
      - Drain and return it to the hot pan.
      - Cover and let it steam for 5 minutes.

  - id: quinoa
    title: Quinoa
    illustration: sheaf_of_rice
    slots: []
    minutes: 20
    servings: 2
    storage: fridge
    isStaple: true
    cookedWeightG: 300
    ingredients: { quinoa: 100, water: 210, salt: 0.6 }
    steps:
      - Rinse the quinoa in a sieve to remove its bitter coating.
      - Simmer with the water and salt, covered, for 14 minutes, until the little tails uncurl.
      - Rest for 5 minutes and fluff.

  - id: couscous
    title: Couscous
    illustration: sheaf_of_rice
    slots: []
    minutes: 10
    servings: 2
    storage: fridge
    isStaple: true
    cookedWeightG: 270
    ingredients: { couscous: 110, water: 160, olive_oil: 4, salt: 0.6 }
    steps:
      - Rub the couscous with the oil and salt in a bowl.
      - Pour on the boiling water and cover for 6 minutes.
      - Rake with a fork to separate the grains.

  - id: bulgur-pilaf
    title: Bulgur pilaf
    illustration: sheaf_of_rice
    slots: []
    minutes: 20
    servings: 2
    storage: fridge
    isStaple: true
    cookedWeightG: 320
    ingredients: { bulgur: 110, water: 230, olive_oil: 5, salt: 0.6 }
    steps:
      - Toast the bulgur in the oil for 2 minutes, until it smells nutty.
      - Add the water and salt, cover and simmer for 10 minutes.
      - Rest under a clean towel for 5 minutes.

  - id: millet
    title: Millet
    illustration: sheaf_of_rice
    slots: []
    minutes: 30
    servings: 2
    storage: fridge
    isStaple: true
    cookedWeightG: 320
    ingredients: { millet: 100, water: 250, salt: 0.6 }
    steps:
      - Toast the millet in a dry pan for 3 minutes, until it crackles.
      - Add the water and salt, cover and simmer for 18 minutes.
      - Stand for 8 minutes, then fluff.

  - id: soft-polenta
    title: Soft polenta
    illustration: ear_of_corn
    slots: []
    minutes: 25
    servings: 2
    isStaple: true
    cookedWeightG: 400
    ingredients: { cornmeal: 90, water: 420, olive_oil: 5, salt: 1.5 }
    steps:
      - Whisk the cornmeal into the boiling salted water in a thin stream.
      - Cook on low for 20 minutes, stirring often, until it pulls from the side of the pan.
      - Beat in the oil and serve at once.

  - id: roast-potatoes
    title: Roast potatoes
    illustration: potato
    slots: []
    minutes: 40
    servings: 2
    storage: fridge
    isStaple: true
    cookedWeightG: 340
    ingredients: { potato: 450, olive_oil: 8, salt: 1.5 }
    steps:
      - Heat the oven to 220°C (425°F) and cut the potatoes into 3 cm chunks.
      - Toss with the oil and salt and spread out on a tray.
      - Roast for 35 minutes, turning once, until golden.

  - id: baked-sweet-potato
    title: Baked sweet potato
    illustration: roasted_sweet_potato
    slots: []
    minutes: 35
    servings: 2
    storage: fridge
    isStaple: true
    cookedWeightG: 320
    ingredients: { sweet_potato: 420, olive_oil: 4, salt: 0.6 }
    steps:
      - Heat the oven to 210°C (410°F) and halve the sweet potatoes lengthwise.
      - Rub with the oil and salt and lay them cut side down on a tray.
      - Bake for 30 minutes, until soft and caramelized underneath.

  - id: boiled-yam
    title: Boiled yam
    illustration: roasted_sweet_potato
    slots: []
    minutes: 25
    servings: 2
    storage: fridge
    isStaple: true
    cookedWeightG: 340
    ingredients: { yam: 340, water: 800, salt: 1.5 }
    steps:
      - Peel the yam and cut it into thick half-rounds.
      - Boil in the salted water for 15 to 20 minutes, until a fork slides in.
      - Drain and let the steam escape for a minute.

  - id: baked-plantain
    title: Baked plantain
    illustration: banana
    slots: []
    minutes: 25
    servings: 2
    isStaple: true
    cookedWeightG: 280
    ingredients: { plantain: 340, oil: 5 }
    steps:
      - Heat the oven to 210°C (410°F) and slice ripe, black-spotted plantains on the slant.
      - Brush with the oil and lay on a lined tray.
      - Bake for 20 minutes, turning once, until the edges caramelize.

  - id: roti
    title: Roti
    illustration: flatbread
    slots: []
    minutes: 30
    servings: 2
    storage: fridge
    ingredients: { whole_wheat_flour: 120, water: 80, salt: 0.6 }
    steps:
      - Knead the flour, salt and water into a soft dough and rest it for 15 minutes.
      - Divide into four and roll each into a thin 16 cm round.
      - Cook on a very hot dry pan for 40 seconds a side, pressing with a cloth until it puffs.

  - id: warm-corn-tortillas
    title: Warm corn tortillas
    illustration: flatbread
    slots: []
    minutes: 5
    servings: 2
    ingredients: { corn_tortilla: 100 }
    steps:
      - Heat a dry pan until a drop of water skitters.
      - Warm each tortilla for 20 seconds a side, until pliable and spotted.
      - Stack in a towel to keep them soft.

  - id: warm-pita
    title: Warm pita
    illustration: flatbread
    slots: []
    minutes: 5
    servings: 2
    ingredients: { whole_wheat_pita: 128 }
    steps:
      - Sprinkle the pitas lightly with water.
      - Warm in a dry pan for 45 seconds a side, until they puff.
      - Cut into wedges.

  - id: sourdough-toast
    title: Sourdough toast
    illustration: bread
    slots: []
    minutes: 5
    servings: 2
    ingredients: { sourdough: 100 }
    steps:
      - Cut the bread into thick slices.
      - Toast for 2 to 3 minutes, until the edges are deep gold.
      - Serve while warm.

  - id: green-salad
    title: Green salad
    illustration: green_salad
    slots: []
    minutes: 5
    servings: 2
    ingredients: { lettuce: 160, cucumber: 120, olive_oil: 8, lemon_juice: 12, salt: 0.6 }
    steps:
      - Tear the lettuce and slice the cucumber.
      - Shake the oil, lemon juice and salt in a jar for 10 seconds.
      - Toss together just before eating.

  - id: chopped-cucumber-and-tomato-salad
    title: Chopped cucumber and tomato salad
    illustration: cucumber
    slots: []
    minutes: 10
    servings: 2
    ingredients: { cucumber: 200, tomato: 200, lemon_juice: 15, salt: 0.6 }
    steps:
      - Cut the cucumber and tomatoes into small dice.
      - Toss with the lemon juice and salt.
      - Stand for 5 minutes, until juicy.

  - id: steamed-broccoli
    title: Steamed broccoli
    illustration: broccoli
    slots: []
    minutes: 10
    servings: 2
    ingredients: { broccoli: 300, salt: 0.6 }
    steps:
      - Cut the broccoli into florets and slice the peeled stem.
      - Steam for 4 minutes, until bright green and just tender.
      - Sprinkle with the salt.

  - id: sesame-bok-choy
    title: Sesame bok choy
    illustration: leafy_green
    slots: []
    minutes: 10
    servings: 2
    ingredients: { bok_choy: 350, sesame_oil: 5, salt: 0.6 }
    steps:
      - Quarter the bok choy and rinse between the leaves.
      - Blanch in boiling water for 90 seconds and drain well.
      - Toss with the sesame oil and salt.

  - id: lime-cabbage-slaw
    title: Lime cabbage slaw
    illustration: green_salad
    slots: []
    minutes: 15
    servings: 2
    ingredients: { cabbage: 250, lime_juice: 25, cilantro: 8, salt: 0.6 }
    steps:
      - Shred the cabbage very finely.
      - Scrunch it with the salt and lime juice and leave for 10 minutes to soften.
      - Toss with the chopped cilantro.

  - id: cucumber-raita
    title: Cucumber raita
    illustration: bowl_with_spoon
    slots: []
    minutes: 10
    servings: 2
    storage: fridge
    ingredients: { greek_yogurt: 240, cucumber: 150, cumin: 1, salt: 0.6 }
    steps:
      - Toast the cumin in a dry pan for 1 minute and crush it.
      - Grate the cucumber and squeeze out its water.
      - Stir both into the salted yogurt.
