# The grocery list collapses these aisles as pantry stock, so a main ingredient belongs elsewhere.
oils_sauces:
  oil: { name: Canola oil, sr28: '04582', unit: [ml, 0.92] }
  olive_oil: { name: Olive oil, sr28: '04053', unit: [ml, 0.92] }
  sesame_oil: { name: Sesame oil, sr28: '04058', unit: [ml, 0.92] }
  palm_oil: { name: Red palm oil, sr28: '04055', unit: [ml, 0.92] }
  coconut_oil: { name: Coconut oil, sr28: '04047', unit: [ml, 0.92] }
  lard: { name: Lard, sr28: '04002', tags: [pork] }
  soy_sauce: { name: Soy sauce, sr28: '16424', unit: [ml, 1.07], tags: [soy, gluten] }
  tamari: { name: Gluten-free tamari, sr28: '16124', unit: [ml, 1.2], tags: [soy] }
  fish_sauce: { name: Fish sauce, sr28: '06179', unit: [ml, 1.2], tags: [fish] }
  oyster_sauce:
    { name: Oyster sauce, sr28: '06176', unit: [ml, 1.2], tags: [shellfish, soy, gluten] }
  hoisin:
    {
      name: Hoisin sauce,
      sr28: '06175',
      unit: [ml, 1.07],
      tags: [soy, gluten, allium, root_vegetable],
    }
  teriyaki_sauce:
    { name: Teriyaki sauce, sr28: '06112', unit: [ml, 1.2], tags: [soy, gluten, allium, alcohol] }
  sriracha: { name: Sriracha, sr28: '06631', unit: [tsp, 6], tags: [allium] }
  hot_sauce: { name: Hot sauce, sr28: '06168', unit: [tsp, 5], tags: [allium] }
  worcestershire:
    { name: Worcestershire sauce, sr28: '06971', unit: [tsp, 6], tags: [fish, gluten, allium, soy] }
  ketchup: { name: Ketchup, sr28: '11935', tags: [allium] }
  barbecue_sauce: { name: Barbecue sauce, sr28: '06150', tags: [allium, gluten, soy, fish] }
  mayonnaise: { name: Mayonnaise, sr28: '04025', tags: [egg, soy] }
  mustard: { name: Mustard, sr28: '02046', unit: [tsp, 5], tags: [allium] }
  vinegar: { name: Cider vinegar, sr28: '02048', unit: [ml, 1] }
  # Closest SR28 row: distilled vinegar.
  rice_vinegar: { name: Rice vinegar, sr28: '02053', unit: [ml, 1] }
  wine_vinegar: { name: Red wine vinegar, sr28: '02068', unit: [ml, 1], tags: [alcohol] }
  balsamic: { name: Balsamic vinegar, sr28: '02069', unit: [ml, 1.06], tags: [alcohol] }
  rice_wine: { name: Rice wine, sr28: '43479', unit: [ml, 1], tags: [alcohol, gluten] }
baking:
  flour: { name: All-purpose flour, sr28: '20081', tags: [gluten] }
  cornstarch: { name: Cornstarch, sr28: '20027' }
  baking_powder: { name: Baking powder, sr28: '18369', unit: [tsp, 4.6] }
  baking_soda: { name: Baking soda, sr28: '18372', unit: [tsp, 4.6] }
  yeast: { name: Dry yeast, sr28: '18375', unit: [tsp, 4] }
  sugar: { name: Sugar, sr28: '19335' }
  brown_sugar: { name: Brown sugar, sr28: '19334' }
  honey: { name: Honey, sr28: '19296', tags: [honey] }
  maple_syrup: { name: Maple syrup, sr28: '19353', unit: [ml, 1.32] }
  jam: { name: Jam, sr28: '19297' }
  cocoa: { name: Cocoa powder, sr28: '19165' }
  dark_chocolate: { name: Dark chocolate, sr28: '19904', tags: [dairy, soy] }
  vanilla: { name: Vanilla extract, sr28: '02050', unit: [tsp, 4], tags: [alcohol] }
  gelatin: { name: Gelatin, sr28: '19177', unit: [tsp, 3], tags: [gelatin] }
  milk_powder: { name: Whole milk powder, sr28: '01090', tags: [dairy] }
spices:
  salt: { name: Salt, sr28: '02047', unit: [tsp, 6] }
  black_pepper: { name: Black pepper, sr28: '02030', unit: [tsp, 2.3] }
  white_pepper: { name: White pepper, sr28: '02032', unit: [tsp, 2.4] }
  cumin: { name: Cumin, sr28: '02014', unit: [tsp, 2.1] }
  coriander: { name: Ground coriander, sr28: '02013', unit: [tsp, 1.8] }
  turmeric: { name: Ground turmeric, sr28: '02043', unit: [tsp, 3] }
  paprika: { name: Paprika, sr28: '02028', unit: [tsp, 2.3] }
  smoked_paprika: { name: Smoked paprika, sr28: '02028', unit: [tsp, 2.3] }
  cayenne: { name: Cayenne pepper, sr28: '02031', unit: [tsp, 1.8] }
  chili_flakes: { name: Chili flakes, sr28: '02031', unit: [tsp, 1.8] }
  # Closest SR28 row: paprika.
  gochugaru: { name: Gochugaru, sr28: '02028', unit: [tsp, 2.3] }
  chili_powder: { name: Chili powder blend, sr28: '02009', unit: [tsp, 2.7], tags: [allium] }
  ancho_chili: { name: Dried ancho chilies, sr28: '11978', unit: [piece, 17] }
  curry_powder: { name: Curry powder, sr28: '02015', unit: [tsp, 2], tags: [allium] }
  # Closest SR28 row: curry powder.
  garam_masala: { name: Garam masala, sr28: '02015', unit: [tsp, 2] }
  # Closest SR28 row: anise seed.
  five_spice: { name: Five-spice powder, sr28: '02002', unit: [tsp, 2.1] }
  # Closest SR28 row: anise seed.
  star_anise: { name: Star anise, sr28: '02002', unit: [piece, 1] }
  # Closest SR28 row: black pepper.
  sichuan_pepper: { name: Sichuan pepper, sr28: '02030', unit: [tsp, 2] }
  # Closest SR28 row: paprika.
  sumac: { name: Sumac, sr28: '02028', unit: [tsp, 2.7] }
  mustard_seeds: { name: Mustard seeds, sr28: '02024', unit: [tsp, 3] }
  fennel_seeds: { name: Fennel seeds, sr28: '02018', unit: [tsp, 2] }
  fenugreek: { name: Fenugreek seeds, sr28: '02019', unit: [tsp, 3.7] }
  cinnamon: { name: Cinnamon, sr28: '02010', unit: [tsp, 2.6] }
  cardamom: { name: Ground cardamom, sr28: '02006', unit: [tsp, 2] }
  cloves: { name: Ground cloves, sr28: '02011', unit: [tsp, 2.1] }
  nutmeg: { name: Nutmeg, sr28: '02025', unit: [tsp, 2.2] }
  allspice: { name: Allspice, sr28: '02001', unit: [tsp, 1.9] }
  ground_ginger: { name: Ground ginger, sr28: '02021', unit: [tsp, 1.8] }
  garlic_powder: { name: Garlic powder, sr28: '02020', unit: [tsp, 3.1], tags: [allium] }
  oregano: { name: Dried oregano, sr28: '02027', unit: [tsp, 1] }
  thyme: { name: Dried thyme, sr28: '02042', unit: [tsp, 1] }
  bay_leaf: { name: Bay leaves, sr28: '02004', unit: [piece, 0.2] }
  saffron: { name: Saffron, sr28: '02037', unit: [tsp, 0.7] }
