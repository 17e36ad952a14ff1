recipes:
  - id: greek-yogurt-with-strawberries
    title: Greek yogurt with strawberries
    illustration: strawberry
    slots: [snack]
    minutes: 3
    servings: 1
    ingredients: { greek_yogurt: 200, strawberries: 100 }
    steps:
      - Hull and quarter the strawberries.
      - Crush a few with a fork and ripple them through the yogurt.
      - Pile the rest on top.

  - id: cottage-cheese-with-pineapple
    title: Cottage cheese with pineapple
    illustration: pineapple
    slots: [snack]
    minutes: 3
    servings: 1
    ingredients: { cottage_cheese: 170, pineapple: 100 }
    steps:
      - Core the pineapple and cut it into small chunks.
      - Spoon the cottage cheese into a bowl.
      - Add the fruit just before eating, or the cheese turns bitter.

  - id: apple-with-peanut-butter
    title: Apple with peanut butter
    illustration: red_apple
    slots: [snack]
    minutes: 3
    servings: 1
    ingredients: { apple: 180, peanut_butter: 18 }
    steps:
      - Core the apple and cut it into eight wedges.
      - Stir the peanut butter until smooth.
      - Spread a little on each wedge.

  - id: boiled-eggs-with-cherry-tomatoes
    title: Boiled eggs with cherry tomatoes
    illustration: egg
    slots: [snack]
    minutes: 12
    servings: 1
    storage: fridge
    ingredients: { egg: 100, cherry_tomato: 100, salt: 0.5 }
    steps:
      - Lower the eggs into boiling water and cook for 9 minutes.
      - Cool in cold water and keep in their shells until needed.
      - Peel, halve, salt and eat with the tomatoes.

  - id: crunchy-roasted-chickpeas
    title: Crunchy roasted chickpeas
    illustration: beans
    slots: [snack]
    minutes: 35
    servings: 2
    storage: fridge
    ingredients: { chickpeas: 250, olive_oil: 5, smoked_paprika: 2, salt: 0.6 }
    steps:
      - Rinse the chickpeas and rub them very dry in a towel.
      - Toss with the oil and roast at 200°C (400°F) for 28 minutes, until they rattle.
      - Toss with the paprika and salt while hot.

  - id: almonds-and-an-orange
    title: Almonds and an orange
    illustration: tangerine
    slots: [snack]
    minutes: 5
    servings: 1
    ingredients: { almonds: 22, orange: 130 }
    steps:
      - Toast the almonds in a dry pan for 3 minutes, until fragrant.
      - Peel the orange and pull it into segments.
      - Eat together once the nuts have cooled and crisped.

  - id: tuna-on-rice-cakes
    title: Tuna on rice cakes
    illustration: rice_cracker
    slots: [snack]
    minutes: 5
    servings: 1
    ingredients: { canned_tuna: 115, rice_cakes: 18, cucumber: 50, lemon_juice: 6 }
    steps:
      - Drain the tuna and mash it with the lemon juice.
      - Slice the cucumber thinly over the rice cakes.
      - Top with the tuna just before eating.

  - id: turkey-and-cucumber-roll-ups
    title: Turkey and cucumber roll-ups
    illustration: cucumber
    slots: [snack]
    minutes: 5
    servings: 1
    ingredients: { sliced_turkey: 110, cucumber: 100, mustard: 8 }
    steps:
      - Cut the cucumber into finger-length sticks.
      - Spread each turkey slice thinly with mustard.
      - Roll tightly around the sticks.

  - id: chocolate-protein-shake
    title: Chocolate protein shake
    illustration: cup_with_straw
    slots: [snack]
    minutes: 3
    servings: 1
    ingredients: { soy_milk: 250, soy_protein: 25, cocoa: 4 }
    steps:
      - Pour the cold soy milk into a jar.
      - Add the protein powder and cocoa.
      - Shake hard for 30 seconds, until no lumps remain.

  - id: banana-with-pumpkin-seeds
    title: Banana with pumpkin seeds
    illustration: banana
    slots: [snack]
    minutes: 5
    servings: 1
    ingredients: { banana: 118, pumpkin_seeds: 18, cinnamon: 0.5 }
    steps:
      - Toast the seeds in a dry pan for 2 minutes, until they pop.
      - Slice the banana and dust it with the cinnamon.
      - Scatter the seeds over.

  - id: stovetop-popcorn
    title: Stovetop popcorn
    illustration: popcorn
    slots: [snack]
    minutes: 7
    servings: 2
    ingredients: { popcorn: 60, oil: 8, salt: 0.6 }
    steps:
      - Heat the oil with three kernels in a covered pot until they pop.
      - Add the rest and shake for 3 minutes, until the pops are 2 seconds apart.
      - Tip out at once and salt.

  - id: paprika-tofu-bites
    title: Paprika tofu bites
    illustration: oden
    slots: [snack]
    minutes: 25
    servings: 2
    storage: fridge
    ingredients: { tofu: 240, cornstarch: 8, smoked_paprika: 2, salt: 1.5 }
    steps:
      - Tear the tofu into bite-size pieces and pat dry.
      - Toss with the cornstarch, paprika and salt.
      - Bake on a lined tray at 220°C (425°F) for 20 minutes, until crisp at the corners.

  - id: dates-stuffed-with-walnuts
    title: Dates stuffed with walnuts
    illustration: chestnut
    slots: [snack]
    minutes: 5
    servings: 1
    ingredients: { dates: 40, walnuts: 14 }
    steps:
      - Slit each date along one side and remove the stone.
      - Break the walnuts into quarters.
      - Press a piece into each date and pinch it closed.

  - id: pear-with-cheddar
    title: Pear with cheddar
    illustration: pear
    slots: [snack]
    minutes: 3
    servings: 1
    ingredients: { pear: 175, cheddar: 28 }
    steps:
      - Quarter and core the pear.
      - Cut the cheddar into thin slices.
      - Lay a slice on each piece of pear.

  - id: avocado-rice-cakes
    title: Avocado rice cakes
    illustration: avocado
    slots: [snack]
    minutes: 5
    servings: 1
    ingredients: { avocado: 70, rice_cakes: 18, hemp_seeds: 6, lime_juice: 5, salt: 0.5 }
    steps:
      - Mash the avocado with the lime juice and salt.
      - Spread it to the edges of the rice cakes.
      - Sprinkle with the hemp seeds.

  - id: white-bean-dip-with-peppers
    title: White bean dip with peppers
    illustration: bell_pepper
    slots: [snack]
    minutes: 8
    servings: 3
    storage: fridge
    ingredients: { white_beans: 425, red_pepper: 240, lemon_juice: 20, olive_oil: 8, cumin: 1 }
    steps:
      - Drain the beans, saving a little of their liquid.
      - Blend with the lemon juice, oil and cumin for 1 minute, loosening with the liquid until smooth.
      - Cut the peppers into wide strips for scooping.

  - id: strawberry-pea-protein-shake
    title: Strawberry protein shake
    illustration: cup_with_straw
    slots: [snack]
    minutes: 3
    servings: 1
    ingredients: { pea_protein: 25, strawberries: 150, hemp_seeds: 8, water: 250 }
    steps:
      - Hull the strawberries and put them in a blender with the hemp seeds.
      - Add cold water first and the pea protein last, so that it does not stick.
      - Blend for 45 seconds.

  - id: seed-and-apricot-trail-mix
    title: Seed and apricot trail mix
    illustration: sunflower
    slots: [snack]
    minutes: 10
    servings: 4
    storage: fridge
    ingredients:
      { pumpkin_seeds: 100, sunflower_seeds: 60, dried_apricots: 100, raisins: 50, cinnamon: 1 }
    steps:
      - Shake the seeds in a dry pan over medium heat for 5 minutes, until they smell toasted.
      - Dust them with the cinnamon and cool on a plate.
      - Mix with the raisins and snipped apricots and divide into four jars.

  - id: cocoa-date-protein-bites
    title: Cocoa and date protein bites
    illustration: chocolate_bar
    slots: [snack]
    minutes: 15
    servings: 4
    storage: freezer
    ingredients: { dates: 190, pea_protein: 70, tahini: 60, cocoa: 16, water: 45 }
    steps:
      - Pit the dates and process them with the tahini to a sticky paste.
      - Pulse in the pea protein and cocoa, adding the water until the mixture holds when pinched.
      - Roll into twelve balls, three to a serving, and chill.

  - id: cocoa-chia-protein-pudding
    title: Cocoa chia pudding
    illustration: custard
    slots: [snack]
    minutes: 10
    servings: 3
    storage: fridge
    ingredients:
      { pea_protein: 66, chia_seeds: 36, cocoa: 15, maple_syrup: 30, raspberries: 120, water: 420 }
    steps:
      - Whisk the pea protein, cocoa and syrup into the water until no lumps are left.
      - Stir in the chia seeds, wait 5 minutes and stir again so that they do not clump.
      - Share between three jars, add the raspberries and keep them in the fridge, where they go on setting.
