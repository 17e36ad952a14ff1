- id: bread-white
  name: Bread, white
  sr28: '18069'
  synonyms:
    [
      bread,
      white bread,
      sandwich bread,
      pan blanco,
      pan,
      pan de caja,
      ब्रेड,
      面包,
      パン,
      빵,
      خبز,
      хлеб,
    ]
  portions: { slice: 29, thick slice: 40 }
  illustration: bread
- id: toast-white
  name: Toast, white
  sr28: '18070'
  synonyms: [toast, white toast, pan tostado, toasted bread]
  portions: { slice: 26, thick slice: 36 }
  illustration: bread
- id: bread-whole-wheat
  name: Bread, whole wheat
  sr28: '18075'
  synonyms:
    [
      wholemeal bread,
      brown bread,
      whole grain bread,
      pan integral,
      ezekiel bread,
      sprouted grain bread,
    ]
  portions: { slice: 32, thick slice: 44 }
  illustration: bread
- id: flour-tortilla
  name: Flour tortilla
  sr28: '18364'
  synonyms: [tortilla, wrap, tortilla wrap]
  portions: { medium: 48, small: 30, large: 72 }
  illustration: flatbread
- id: bagel
  name: Bagel
  sr28: '18001'
  portions: { medium: 105, half: 52, mini: 26 }
  illustration: bagel
- id: roti
  name: Roti
  sr28: '28306'
  synonyms: [chapati, chapatti, phulka, रोटी, चपाती]
  portions: { roti: 40, large roti: 68 }
  illustration: flatbread
- id: toast-whole-wheat
  name: Toast, whole wheat
  sr28: '18076'
  synonyms: [wholemeal toast, brown toast]
  portions: { slice: 28, thick slice: 39 }
  illustration: bread
- id: bread-multigrain
  name: Bread, multigrain
  sr28: '28397'
  synonyms: [seeded bread, granary bread]
  portions: { slice: 33, thick slice: 44 }
  illustration: bread
- id: sourdough-bread
  name: Sourdough bread
  sr28: '18029'
  synonyms: [sourdough, sourdough toast]
  portions: { slice: 50, small slice: 32 }
  illustration: bread
- id: rye-bread
  name: Rye bread
  sr28: '18060'
  portions: { slice: 32 }
  illustration: bread
- id: gluten-free-bread
  name: Gluten-free bread
  sr28: '28337'
  portions: { slice: 35 }
  illustration: bread
- id: baguette
  name: Baguette
  sr28: '18029'
  synonyms: [french bread, french stick]
  portions: { piece: 60, slice: 20, whole baguette: 250 }
  illustration: baguette_bread
- id: ciabatta
  name: Ciabatta
  sr28: '18033'
  synonyms: [italian bread]
  portions: { roll: 85, slice: 30 }
  illustration: baguette_bread
- id: focaccia
  name: Focaccia
  sr28: '18973'
  portions: { piece: 57 }
  illustration: flatbread
- id: croissant
  name: Croissant
  sr28: '18239'
  portions: { medium: 57, large: 67, mini: 28 }
  illustration: croissant
- id: english-muffin
  name: English muffin
  sr28: '18258'
  portions: { muffin: 57, half: 28 }
  illustration: bread
- id: bread-roll
  name: Bread roll
  sr28: '18342'
  synonyms: [dinner roll, pav, bolillo, brötchen, semmel]
  portions: { roll: 35, large roll: 60 }
  illustration: bread
- id: burger-bun
  name: Burger bun
  sr28: '18350'
  synonyms: [hamburger bun, hot dog bun, bun]
  portions: { bun: 44 }
  illustration: bread
- id: naan
  name: Naan
  sr28: '28307'
  synonyms: [naan bread, nan, flatbread, नान]
  portions: { naan: 90, half: 45 }
  illustration: flatbread
- id: paratha
  name: Paratha
  sr28: '28286'
  synonyms: [parantha, plain paratha, पराठा]
  portions: { paratha: 79 }
  illustration: flatbread
- id: corn-tortilla
  name: Corn tortilla
  sr28: '18363'
  synonyms: [tortilla de maíz]
  portions: { tortilla: 24 }
  illustration: flatbread
- id: whole-wheat-tortilla
  name: Whole wheat tortilla
  sr28: '28295'
  synonyms: [wholemeal wrap]
  portions: { medium: 41, large: 64 }
  illustration: flatbread
- id: pita
  name: Pita
  sr28: '18041'
  synonyms: [pitta bread, khubz, arabic bread]
  portions: { large: 60, small: 28 }
  illustration: flatbread
- id: pita-whole-wheat
  name: Pita, whole wheat
  sr28: '18042'
  synonyms: [wholemeal pitta]
  portions: { large: 64, small: 28 }
  illustration: flatbread
- id: arepa
  name: Arepa
  sr28: '36415'
  portions: { arepa: 98 }
  illustration: flatbread
- id: garlic-bread
  name: Garlic bread
  sr28: '18963'
  portions: { slice: 43 }
  illustration: baguette_bread
- id: cornbread
  name: Cornbread
  sr28: '18024'
  portions: { piece: 65 }
  illustration: bread
- id: buttermilk-biscuit
  name: Buttermilk biscuit
  sr28: '18016'
  synonyms: [american biscuit]
  portions: { biscuit: 60 }
  illustration: bread
- id: pancakes
  name: Pancakes
  sr28: '18293'
  synonyms: [hotcakes, panqueques]
  portions: { medium: 50, small: 38, large: 77 }
  illustration: pancakes
- id: waffle
  name: Waffle
  sr28: '18367'
  portions: { round: 75, small: 35 }
  illustration: waffle
- id: french-toast
  name: French toast
  sr28: '18269'
  synonyms: [eggy bread]
  portions: { slice: 65 }
  illustration: bread
- id: croutons
  name: Croutons
  sr28: '18242'
  portions: { tbsp: 3, cup: 30 }
  illustration: bread
- id: brioche
  name: Brioche
  sr28: '18027'
  synonyms: [challah]
  portions: { slice: 40 }
  illustration: bread
- id: tostada-shell
  name: Tostada shell
  sr28: '18952'
  synonyms: [tostada]
  portions: { piece: 12 }
  illustration: flatbread
- id: pandesal
  name: Pandesal
  sr28: '18353'
  synonyms: [pan de sal]
  portions: { roll: 35 }
  illustration: bread
- id: rusk
  name: Rusk
  sr28: '18224'
  synonyms: [toast rusk, zwieback]
  portions: { piece: 10 }
  illustration: bread
