- id: potato-chips
  name: Potato chips
  sr28: '19411'
  synonyms:
    [
      crisps,
      salt and vinegar crisps,
      cheese and onion crisps,
      papas fritas de bolsa,
      lays,
      pringles,
    ]
  portions: { small bag: 28, handful: 15, chip: 2 }
  illustration: potato
- id: tortilla-chips
  name: Tortilla chips
  sr28: '19056'
  synonyms: [corn chips, totopos]
  portions: { serving: 28, chip: 2.5 }
  illustration: ear_of_corn
- id: popcorn
  name: Popcorn
  sr28: '19807'
  synonyms: [palomitas]
  portions: { bowl: 33, cup: 11, bag: 87 }
  illustration: popcorn
- id: popcorn-air-popped
  name: Popcorn, air-popped
  sr28: '19034'
  synonyms: [plain popcorn]
  portions: { bowl: 24, cup: 8 }
  illustration: popcorn
- id: pretzels
  name: Pretzels
  sr28: '19047'
  portions: { handful: 28, pretzel: 6 }
  illustration: pretzel
- id: soft-pretzel
  name: Soft pretzel
  sr28: '43109'
  synonyms: [brezel, pretzel bun]
  portions: { medium: 115 }
  illustration: pretzel
- id: crackers
  name: Crackers
  sr28: '18229'
  synonyms: [butter crackers]
  portions: { serving: 16, cracker: 3.2 }
  illustration: rice_cracker
- id: saltines
  name: Saltines
  sr28: '18228'
  synonyms: [soda crackers]
  portions: { serving: 15, cracker: 3 }
  illustration: rice_cracker
- id: whole-wheat-crackers
  name: Whole wheat crackers
  sr28: '18235'
  portions: { serving: 28, cracker: 4.6 }
  illustration: rice_cracker
- id: cheese-crackers
  name: Cheese crackers
  sr28: '18214'
  portions: { handful: 30, cup: 62 }
  illustration: rice_cracker
- id: crispbread
  name: Crispbread
  sr28: '18216'
  synonyms: [rye crispbread, knäckebröd, ryvita]
  portions: { slice: 10 }
  illustration: rice_cracker
- id: rice-cakes
  name: Rice cakes
  sr28: '19051'
  portions: { cake: 9 }
  illustration: rice_cracker
- id: rice-crackers
  name: Rice crackers
  sr28: '25071'
  synonyms: [senbei]
  portions: { handful: 30, cracker: 3 }
  illustration: rice_cracker
- id: granola-bar
  name: Granola bar
  sr28: '19015'
  synonyms: [cereal bar, muesli bar, oat bar]
  portions: { bar: 25, large bar: 42 }
  illustration: chocolate_bar
- id: protein-bar
  name: Protein bar
  sr28: '25015'
  synonyms: [energy bar, quest bar]
  portions: { bar: 60 }
  illustration: chocolate_bar
- id: trail-mix
  name: Trail mix
  sr28: '19059'
  synonyms: [fruit and nut mix]
  portions: { handful: 38, cup: 150 }
  illustration: chestnut
- id: beef-jerky
  name: Beef jerky
  sr28: '19002'
  synonyms: [jerky, biltong]
  portions: { serving: 28, piece: 20 }
  illustration: bacon
- id: cheese-puffs
  name: Cheese puffs
  sr28: '19008'
  synonyms: [cheetos, wotsits]
  portions: { small bag: 28 }
  illustration: popcorn
- id: plantain-chips
  name: Plantain chips
  sr28: '25027'
  synonyms: [platanitos]
  portions: { small bag: 28 }
  illustration: banana
- id: banana-chips
  name: Banana chips
  sr28: '19400'
  portions: { handful: 28 }
  illustration: banana
- id: pita-chips
  name: Pita chips
  sr28: '25037'
  portions: { serving: 28 }
  illustration: rice_cracker
- id: pork-rinds
  name: Pork rinds
  sr28: '19041'
  synonyms: [chicharrones, pork scratchings]
  portions: { small bag: 28 }
  illustration: bacon
- id: papad
  name: Papad
  sr28: '42200'
  synonyms: [poppadom, papadum, appalam]
  portions: { piece: 10 }
  illustration: flatbread
- id: tortilla-chips-nacho-cheese
  name: Tortilla chips, nacho cheese
  sr28: '19057'
  synonyms: [doritos, takis]
  portions: { small bag: 28, handful: 28, chip: 2.5 }
  illustration: popcorn
- id: makhana
  name: Makhana
  sr28: '12013'
  synonyms: [fox nuts, lotus seeds]
  portions: { cup: 32, handful: 10 }
  illustration: popcorn
- id: cream-crackers
  name: Cream crackers
  sr28: '18962'
  portions: { cracker: 8 }
  illustration: rice_cracker
- id: crisp-rice-bar
  name: Crisp rice bar
  sr28: '19438'
  synonyms: [rice krispies treat]
  portions: { bar: 22 }
  illustration: chocolate_bar
