canned:
  chickpeas: { name: Canned chickpeas, sr28: '16358', unit: [can, 250] }
  black_beans: { name: Canned black beans, sr28: '16316', unit: [can, 425] }
  kidney_beans: { name: Canned kidney beans, sr28: '16145', unit: [can, 260] }
  pinto_beans: { name: Canned pinto beans, sr28: '16146', unit: [can, 275] }
  white_beans: { name: Canned white beans, sr28: '16051', unit: [can, 425] }
  black_eyed_peas: { name: Canned black-eyed peas, sr28: '16064', unit: [can, 425] }
  fava_beans: { name: Canned fava beans, sr28: '16054', unit: [can, 425] }
  hominy: { name: Canned hominy, sr28: '20030', unit: [can, 260] }
  canned_tomato: { name: Canned tomatoes, sr28: '11531', unit: [can, 400] }
  tomato_paste: { name: Tomato paste, sr28: '11546' }
  coconut_milk: { name: Canned coconut milk, sr28: '12118', unit: [can, 400] }
  canned_tuna: { name: Canned tuna, sr28: '15121', unit: [can, 115], tags: [fish] }
  sardines: { name: Canned sardines, sr28: '15088', unit: [can, 90], tags: [fish] }
  anchovies: { name: Canned anchovies, sr28: '15002', tags: [fish] }
  olives: { name: Olives, sr28: '09193' }
  capers: { name: Capers, sr28: '02054' }
  pickles: { name: Dill pickles, sr28: '11937', tags: [allium] }
  bamboo_shoots:
    { name: Canned bamboo shoots, sr28: '11028', unit: [can, 140], tags: [root_vegetable] }
  chicken_broth:
    {
      name: Chicken broth,
      sr28: '06194',
      unit: [ml, 1],
      tags: [poultry, allium, root_vegetable, gluten, soy],
    }
  beef_broth:
    {
      name: Beef broth,
      sr28: '06008',
      unit: [ml, 1],
      tags: [beef, allium, root_vegetable, gluten, soy],
    }
  vegetable_broth:
    {
      name: Vegetable broth,
      sr28: '06700',
      unit: [ml, 1],
      tags: [allium, root_vegetable, gluten, soy],
    }
  # Closest SR28 row: fish broth.
  dashi: { name: Dashi stock, sr28: '06963', unit: [ml, 1], tags: [fish, gluten, soy] }
  evaporated_milk: { name: Evaporated milk, sr28: '01096', unit: [ml, 1.06], tags: [dairy] }
  condensed_milk: { name: Condensed milk, sr28: '01095', tags: [dairy] }
  miso: { name: Miso, sr28: '16112', tags: [soy, gluten] }
  # Closest SR28 row: miso.
  doenjang: { name: Doenjang, sr28: '16112', tags: [soy, gluten] }
  # Closest SR28 row: miso.
  doubanjiang: { name: Chili bean paste, sr28: '16112', tags: [soy, gluten, allium] }
  # Closest SR28 row: hoisin sauce.
  gochujang: { name: Gochujang, sr28: '06175', tags: [soy, gluten, allium, alcohol] }
  salsa: { name: Salsa, sr28: '06164', tags: [allium] }
  pesto: { name: Pesto, sr28: '06626', tags: [dairy, animal_rennet, tree_nut, allium, egg] }
  marinara: { name: Marinara sauce, sr28: '06931', tags: [allium] }
  tamarind: { name: Tamarind pulp, sr28: '09322' }
frozen:
  peas: { name: Frozen peas, sr28: '11312' }
  corn: { name: Frozen corn, sr28: '11178' }
  edamame: { name: Frozen shelled edamame, sr28: '11211', tags: [soy] }
  mixed_vegetables: { name: Frozen mixed vegetables, sr28: '11583', tags: [root_vegetable] }
  artichoke: { name: Frozen artichoke hearts, sr28: '11009' }
  phyllo: { name: Phyllo pastry, sr28: '18338', tags: [gluten] }
  puff_pastry: { name: Puff pastry, sr28: '18337', tags: [gluten, dairy, soy] }
nuts_dried_fruit:
  almonds: { name: Almonds, sr28: '12061', tags: [tree_nut] }
  walnuts: { name: Walnuts, sr28: '12155', tags: [tree_nut] }
  cashews: { name: Cashews, sr28: '12087', tags: [tree_nut] }
  pistachios: { name: Pistachios, sr28: '12151', tags: [tree_nut] }
  pine_nuts: { name: Pine nuts, sr28: '12147', tags: [tree_nut] }
  peanuts: { name: Roasted peanuts, sr28: '16390', tags: [peanut] }
  peanut_butter: { name: Peanut butter, sr28: '16098', tags: [peanut] }
  tahini: { name: Tahini, sr28: '12166' }
  sesame_seeds: { name: Sesame seeds, sr28: '12023', unit: [tsp, 3] }
  pumpkin_seeds: { name: Pumpkin seeds, sr28: '12014' }
  sunflower_seeds: { name: Sunflower seeds, sr28: '12036' }
  hemp_seeds: { name: Hemp seeds, sr28: '12012' }
  chia_seeds: { name: Chia seeds, sr28: '12006' }
  flaxseed: { name: Ground flaxseed, sr28: '12220' }
  # Closest SR28 row: watermelon seed kernels.
  egusi: { name: Ground egusi seeds, sr28: '12174' }
  desiccated_coconut: { name: Desiccated coconut, sr28: '12108' }
  raisins: { name: Raisins, sr28: '09298' }
  dates: { name: Dates, sr28: '09087' }
  dried_apricots: { name: Dried apricots, sr28: '09032' }
  tortilla_chips: { name: Tortilla chips, sr28: '19056' }
  rice_cakes: { name: Puffed rice cakes, sr28: '19816', unit: [piece, 9] }
  # Closest SR28 row: air-popped popcorn.
  popcorn: { name: Popcorn kernels, sr28: '19806' }
drinks:
  white_wine: { name: White wine, sr28: '14106', unit: [ml, 1], tags: [alcohol] }
  red_wine: { name: Red wine, sr28: '14096', unit: [ml, 1], tags: [alcohol] }
  orange_juice: { name: Orange juice, sr28: '09209', unit: [ml, 1.04] }
  tea: { name: Brewed black tea, sr28: '14355', unit: [ml, 1] }
  coffee: { name: Brewed coffee, sr28: '14209', unit: [ml, 1] }
not_bought:
  water: { name: Water, sr28: '14411', unit: [ml, 1] }
