- id: salmon-cooked
  name: Salmon, cooked
  sr28: '15237'
  synonyms: [salmon, baked salmon, grilled salmon, salmon fillet, pan-fried salmon]
  portions: { fillet: 150, serving: 85 }
  illustration: fish
- id: tuna-canned-in-water
  name: Tuna, canned in water
  sr28: '15121'
  synonyms: [tuna, tinned tuna, atún]
  portions: { 'can, drained': 113, cup: 154, tbsp: 15 }
  illustration: canned_food
- id: shrimp-cooked
  name: Shrimp, cooked
  sr28: '15271'
  synonyms: [shrimp, prawns, camarones, gambas, jhinga]
  portions: { serving: 85, shrimp: 6, cup: 145 }
  illustration: shrimp
- id: tuna-canned-in-oil
  name: Tuna, canned in oil
  sr28: '15119'
  portions: { 'can, drained': 113, cup: 146 }
  illustration: canned_food
- id: tuna-steak-cooked
  name: Tuna steak, cooked
  sr28: '15221'
  synonyms: [ahi tuna, fresh tuna]
  portions: { steak: 140, serving: 85 }
  illustration: fish
- id: cod-cooked
  name: Cod, cooked
  sr28: '15016'
  synonyms: [fish, white fish, pescado, bacalao fresco, cod fillet, fish fillet, grilled fish]
  portions: { fillet: 180, serving: 85 }
  illustration: fish
- id: tilapia-cooked
  name: Tilapia, cooked
  sr28: '15262'
  synonyms: [mojarra]
  portions: { fillet: 87 }
  illustration: fish
- id: smoked-salmon
  name: Smoked salmon
  sr28: '15077'
  synonyms: [lox]
  portions: { serving: 56, slice: 20 }
  illustration: fish
- id: salmon-raw
  name: Salmon, raw
  sr28: '15236'
  synonyms: [salmon sashimi]
  portions: { fillet: 170, slice: 15 }
  illustration: fish
- id: salmon-canned
  name: Salmon, canned
  sr28: '15260'
  portions: { serving: 85, 'can, drained': 140 }
  illustration: fish
- id: sardines-canned
  name: Sardines, canned
  sr28: '15088'
  synonyms: [sardinas]
  portions: { 'can, drained': 92, sardine: 12 }
  illustration: fish
- id: mackerel-cooked
  name: Mackerel, cooked
  sr28: '15047'
  synonyms: [bangda, saba, caballa]
  portions: { fillet: 88 }
  illustration: fish
- id: haddock-cooked
  name: Haddock, cooked
  sr28: '15034'
  portions: { fillet: 150 }
  illustration: fish
- id: trout-cooked
  name: Trout, cooked
  sr28: '15241'
  synonyms: [trucha]
  portions: { fillet: 71, whole trout: 143 }
  illustration: fish
- id: sea-bass-cooked
  name: Sea bass, cooked
  sr28: '15092'
  synonyms: [branzino, lubina]
  portions: { fillet: 101 }
  illustration: fish
- id: halibut-cooked
  name: Halibut, cooked
  sr28: '15037'
  portions: { fillet: 159 }
  illustration: fish
- id: snapper-cooked
  name: Snapper, cooked
  sr28: '15102'
  synonyms: [huachinango]
  portions: { fillet: 170 }
  illustration: fish
- id: catfish-cooked
  name: Catfish, cooked
  sr28: '15235'
  synonyms: [basa, pangasius]
  portions: { fillet: 143 }
  illustration: fish
- id: herring-pickled
  name: Herring, pickled
  sr28: '15041'
  synonyms: [rollmops]
  portions: { piece: 20, cup: 140 }
  illustration: fish
- id: anchovies
  name: Anchovies
  sr28: '15002'
  portions: { fillet: 4, 'can, drained': 45 }
  illustration: fish
- id: fried-fish
  name: Fried fish
  sr28: '36033'
  synonyms: [battered fish, breaded fish]
  portions: { fillet: 150 }
  illustration: fish
- id: fish-sticks
  name: Fish sticks
  sr28: '15027'
  synonyms: [fish fingers]
  portions: { stick: 28 }
  illustration: fish
- id: fried-shrimp
  name: Fried shrimp
  sr28: '15150'
  synonyms: [breaded prawns, breaded scampi]
  portions: { serving: 85, piece: 11 }
  illustration: fried_shrimp
- id: crab-cooked
  name: Crab, cooked
  sr28: '15140'
  synonyms: [crab meat, cangrejo]
  portions: { serving: 85, cup: 135 }
  illustration: crab
- id: crab-sticks
  name: Crab sticks
  sr28: '15138'
  synonyms: [imitation crab, surimi]
  portions: { stick: 17, serving: 85 }
  illustration: crab
- id: lobster-cooked
  name: Lobster, cooked
  sr28: '15148'
  synonyms: [langosta]
  portions: { tail: 110, cup: 145 }
  illustration: lobster
- id: mussels-cooked
  name: Mussels, cooked
  sr28: '15165'
  synonyms: [mejillones, moules]
  portions: { serving: 85, mussel: 8 }
  illustration: oyster
- id: scallops-cooked
  name: Scallops, cooked
  sr28: '90240'
  portions: { serving: 85, scallop: 20 }
  illustration: oyster
- id: clams-cooked
  name: Clams, cooked
  sr28: '15159'
  synonyms: [almejas]
  portions: { serving: 85, clam: 9 }
  illustration: oyster
- id: oysters-raw
  name: Oysters, raw
  sr28: '15171'
  portions: { oyster: 25 }
  illustration: oyster
- id: calamari-fried
  name: Calamari, fried
  sr28: '15176'
  synonyms: [squid, calamares]
  portions: { serving: 85, cup: 150 }
  illustration: squid
- id: octopus-cooked
  name: Octopus, cooked
  sr28: '15230'
  synonyms: [pulpo]
  portions: { serving: 85 }
  illustration: squid
- id: carp-cooked
  name: Carp, cooked
  sr28: '15009'
  synonyms: [rohu, katla]
  portions: { piece: 85, fillet: 170 }
  illustration: fish
- id: milkfish-cooked
  name: Milkfish, cooked
  sr28: '15202'
  synonyms: [bangus]
  portions: { serving: 85, fillet: 170 }
  illustration: fish
- id: shrimp-raw
  name: Shrimp, raw
  sr28: '15270'
  portions: { serving: 113, piece: 6 }
  illustration: shrimp
- id: cod-raw
  name: Cod, raw
  sr28: '15015'
  portions: { fillet: 150, serving: 113 }
  illustration: fish
