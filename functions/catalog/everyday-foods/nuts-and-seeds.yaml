- id: almonds
  name: Almonds
  sr28: '12061'
  synonyms: [badam, almendras]
  portions: { handful: 28, almond: 1.2, cup: 143 }
  illustration: chestnut
- id: peanut-butter
  name: Peanut butter
  sr28: '16098'
  synonyms: [pb, crema de cacahuate, groundnut paste]
  portions: { tbsp: 16, tsp: 5.3, cup: 258 }
  illustration: peanuts
- id: peanuts-roasted
  name: Peanuts, roasted
  sr28: '16090'
  synonyms: [peanuts, groundnuts, moongphali, cacahuates, maní]
  portions: { handful: 28, peanut: 1, tbsp: 9, cup: 146 }
  illustration: peanuts
- id: walnuts
  name: Walnuts
  sr28: '12155'
  synonyms: [akhrot, nueces]
  portions: { handful: 28, walnut: 4, half: 2, 'cup, chopped': 117 }
  illustration: chestnut
- id: cashews
  name: Cashews
  sr28: '12085'
  synonyms: [cashew nuts, kaju, anacardos]
  portions: { handful: 28, cashew: 1.6, cup: 137 }
  illustration: chestnut
- id: mixed-nuts
  name: Mixed nuts
  sr28: '12635'
  synonyms: [nuts, dry fruits]
  portions: { handful: 28, cup: 131 }
  illustration: chestnut
- id: pistachios
  name: Pistachios
  sr28: '12152'
  synonyms: [pista]
  portions: { handful: 28, pistachio: 0.7, cup: 123 }
  illustration: chestnut
- id: pecans
  name: Pecans
  sr28: '12142'
  portions: { handful: 28, pecan: 2.8, half: 1.4, 'cup, chopped': 109 }
  illustration: chestnut
- id: hazelnuts
  name: Hazelnuts
  sr28: '12120'
  synonyms: [avellanas, filberts]
  portions: { handful: 28, hazelnut: 1.4 }
  illustration: chestnut
- id: macadamia-nuts
  name: Macadamia nuts
  sr28: '12131'
  portions: { handful: 28, nut: 2.6 }
  illustration: chestnut
- id: brazil-nuts
  name: Brazil nuts
  sr28: '12078'
  portions: { nut: 5, handful: 28 }
  illustration: chestnut
- id: pine-nuts
  name: Pine nuts
  sr28: '12147'
  portions: { tbsp: 9, handful: 28 }
  illustration: chestnut
- id: chestnuts-roasted
  name: Chestnuts, roasted
  sr28: '12167'
  synonyms: [castañas]
  portions: { serving: 84, chestnut: 8.4 }
  illustration: chestnut
- id: almond-butter
  name: Almond butter
  sr28: '12195'
  portions: { tbsp: 16, tsp: 5.3 }
  illustration: chestnut
- id: chia-seeds
  name: Chia seeds
  sr28: '12006'
  synonyms: [chia]
  portions: { tbsp: 12, tsp: 4 }
  illustration: seedling
- id: flaxseed
  name: Flaxseed
  sr28: '12220'
  synonyms: [linseed, flax seeds, alsi]
  portions: { tbsp: 7, tsp: 2.5 }
  illustration: seedling
- id: pumpkin-seeds
  name: Pumpkin seeds
  sr28: '12014'
  synonyms: [pepitas]
  portions: { tbsp: 9, handful: 28 }
  illustration: seedling
- id: sunflower-seeds
  name: Sunflower seeds
  sr28: '12037'
  portions: { tbsp: 8, handful: 28 }
  illustration: sunflower
- id: sesame-seeds
  name: Sesame seeds
  sr28: '12023'
  synonyms: [til, ajonjolí]
  portions: { tbsp: 9, tsp: 3 }
  illustration: seedling
- id: hemp-seeds
  name: Hemp seeds
  sr28: '12012'
  synonyms: [hemp hearts]
  portions: { tbsp: 10 }
  illustration: seedling
- id: tahini
  name: Tahini
  sr28: '12166'
  synonyms: [sesame paste, tahina]
  portions: { tbsp: 15, tsp: 5 }
  illustration: seedling
- id: desiccated-coconut
  name: Desiccated coconut
  sr28: '12108'
  synonyms: [shredded coconut]
  portions: { tbsp: 5, cup: 80 }
  illustration: coconut
- id: peanut-powder
  name: Peanut powder
  sr28: '16100'
  synonyms: [pb2, powdered peanut butter]
  portions: { tbsp: 6 }
  illustration: peanuts
