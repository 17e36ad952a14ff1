dairy_eggs:
  # Closest SR28 row: low-sodium cheddar.
  unsalted_curd: { name: Unsalted cheese curd, sr28: '01169', tags: [dairy] }
  queso_blanco: { name: Queso blanco, sr28: '01229', tags: [dairy, animal_rennet] }
  whole_mozzarella: { name: Whole-milk mozzarella, sr28: '01026', tags: [dairy, animal_rennet] }
  strained_yogurt: { name: Whole-milk Greek yogurt, sr28: '01293', tags: [dairy] }
meat_fish:
  cooked_bacon: { name: Cooked bacon, sr28: '10862', tags: [pork] }
  smoked_sausage: { name: Smoked sausage, sr28: '07970', tags: [pork, beef, allium] }
  roast_duck: { name: Roast duck, sr28: '05140', tags: [poultry] }
  short_ribs: { name: Beef short ribs, sr28: '23128', tags: [beef] }
  surimi: { name: Surimi, sr28: '15109', tags: [fish, shellfish, egg, gluten, soy, alcohol] }
  octopus: { name: Octopus, sr28: '15166', tags: [shellfish] }
produce:
  jute_leaves: { name: Jute leaves, sr28: '11231' }
bakery:
  croutons: { name: Croutons, sr28: '18242', tags: [gluten, dairy, soy, allium] }
  ladyfingers: { name: Ladyfingers, sr28: '18423', tags: [gluten, egg, dairy, soy] }
grains_pulses:
  puffed_rice: { name: Puffed rice, sr28: '08156' }
  teff: { name: Teff, sr28: '20142' }
  white_cornmeal: { name: Whole white cornmeal, sr28: '20320' }
  # Closest SR28 row: dry tapioca.
  garri: { name: Garri, sr28: '20068', tags: [root_vegetable] }
canned:
  grape_leaves: { name: Grape leaves, sr28: '11975' }
  baked_beans: { name: Baked beans, sr28: '16006', tags: [allium] }
oils_sauces:
  caesar_dressing:
    {
      name: Caesar dressing,
      sr28: '43015',
      tags: [fish, egg, dairy, soy, allium, animal_rennet, gluten],
    }
baking:
  dulce_de_leche: { name: Dulce de leche, sr28: '01225', tags: [dairy] }
  chocolate_syrup: { name: Chocolate syrup, sr28: '14181' }
  whey_protein: { name: Whey protein powder, sr28: '14066', tags: [dairy, soy] }
drinks:
  espresso: { name: Espresso, sr28: '14210' }
  green_tea: { name: Green tea, sr28: '14278' }
  hibiscus_tea: { name: Hibiscus tea, sr28: '14649' }
  spirit: { name: Distilled spirit, sr28: '14037', tags: [alcohol] }
  tonic_water: { name: Tonic water, sr28: '14155' }
  cola: { name: Cola, sr28: '14148' }
