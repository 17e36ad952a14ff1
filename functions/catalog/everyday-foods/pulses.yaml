- id: lentils-cooked
  name: Lentils, cooked
  sr28: '16070'
  synonyms: [lentils, lentejas, masoor]
  portions: { cup: 198, katori: 150, tbsp: 12 }
  illustration: beans
- id: chickpeas-cooked
  name: Chickpeas, cooked
  sr28: '16057'
  synonyms: [chickpeas, garbanzo beans, chana, garbanzos]
  portions: { cup: 164, katori: 130, tbsp: 10 }
  illustration: beans
- id: chickpeas-canned
  name: Chickpeas, canned
  sr28: '16358'
  synonyms: [tinned chickpeas]
  portions: { cup: 152, 'can, drained': 253 }
  illustration: beans
- id: black-beans-cooked
  name: Black beans, cooked
  sr28: '16015'
  synonyms: [beans, black beans, frijoles negros]
  portions: { cup: 172, tbsp: 11 }
  illustration: beans
- id: kidney-beans-cooked
  name: Kidney beans, cooked
  sr28: '16033'
  synonyms: [red beans, red kidney beans]
  portions: { cup: 177, tbsp: 11 }
  illustration: beans
- id: pinto-beans-cooked
  name: Pinto beans, cooked
  sr28: '16043'
  synonyms: [frijoles]
  portions: { cup: 171, tbsp: 11 }
  illustration: beans
- id: white-beans-cooked
  name: White beans, cooked
  sr28: '16050'
  synonyms: [cannellini beans, haricot beans, navy beans, alubias]
  portions: { cup: 179, tbsp: 11 }
  illustration: beans
- id: baked-beans
  name: Baked beans
  sr28: '16006'
  synonyms: [heinz beans]
  portions: { cup: 254, half can: 207, tbsp: 16 }
  illustration: beans
- id: refried-beans
  name: Refried beans
  sr28: '16103'
  synonyms: [frijoles refritos]
  portions: { cup: 238, tbsp: 15 }
  illustration: beans
- id: black-eyed-peas-cooked
  name: Black-eyed peas, cooked
  sr28: '16063'
  synonyms: [cowpeas, lobia, black-eyed beans]
  portions: { cup: 171 }
  illustration: beans
- id: mung-beans-cooked
  name: Mung beans, cooked
  sr28: '16081'
  synonyms: [moong, green gram]
  portions: { cup: 202, katori: 150 }
  illustration: beans
- id: split-peas-cooked
  name: Split peas, cooked
  sr28: '16086'
  portions: { cup: 196 }
  illustration: beans
- id: butter-beans-cooked
  name: Butter beans, cooked
  sr28: '16072'
  synonyms: [lima beans]
  portions: { cup: 188 }
  illustration: beans
- id: fava-beans-cooked
  name: Fava beans, cooked
  sr28: '16053'
  synonyms: [broad beans, habas]
  portions: { cup: 170 }
  illustration: beans
- id: edamame
  name: Edamame
  sr28: '11212'
  synonyms: [soybeans, soya beans, 枝豆]
  portions: { cup: 155, handful: 40 }
  illustration: pea_pod
- id: hummus
  name: Hummus
  sr28: '16158'
  synonyms: [houmous, hommus, حمص]
  portions: { serving: 60, tbsp: 15, cup: 246 }
  illustration: bowl_with_spoon
- id: falafel
  name: Falafel
  sr28: '16138'
  synonyms: [taameya, فلافل]
  portions: { serving: 85, piece: 17 }
  illustration: falafel
- id: tofu-firm
  name: Tofu, firm
  sr28: '16426'
  synonyms: [tofu, bean curd, doufu, 豆腐, 두부]
  portions: { serving: 85, 'cup, diced': 252, block: 350 }
  illustration: beans
- id: tofu-soft
  name: Tofu, soft
  sr28: '16127'
  synonyms: [silken tofu]
  portions: { serving: 85, 'cup, diced': 248 }
  illustration: beans
- id: tofu-fried
  name: Tofu, fried
  sr28: '16129'
  synonyms: [tofu puffs, aburaage]
  portions: { serving: 85, piece: 13 }
  illustration: beans
- id: tempeh-cooked
  name: Tempeh, cooked
  sr28: '16174'
  synonyms: [tempe]
  portions: { serving: 85, cup: 166 }
  illustration: beans
- id: natto
  name: Natto
  sr28: '16113'
  synonyms: [納豆]
  portions: { pack: 45, cup: 175 }
  illustration: beans
- id: veggie-burger-patty
  name: Veggie burger patty
  sr28: '16147'
  synonyms: [veggie burger, vegetarian burger, beyond burger, impossible burger]
  portions: { patty: 70 }
  illustration: hamburger
- id: vegetarian-sausage
  name: Vegetarian sausage
  sr28: '16107'
  synonyms: [veggie sausage]
  portions: { link: 25, patty: 38 }
  illustration: hot_dog
- id: lentils-dry
  name: Lentils, dry
  sr28: '16069'
  portions: { serving: 50, cup: 192 }
  illustration: beans
- id: chickpeas-dry
  name: Chickpeas, dry
  sr28: '16056'
  portions: { serving: 50, cup: 200 }
  illustration: beans
- id: black-beans-dry
  name: Black beans, dry
  sr28: '16014'
  portions: { serving: 50, cup: 194 }
  illustration: beans
- id: kidney-beans-dry
  name: Kidney beans, dry
  sr28: '16032'
  portions: { serving: 50, cup: 184 }
  illustration: beans
- id: soya-chunks-dry
  name: Soya chunks, dry
  sr28: '16106'
  synonyms: [soy chunks, textured vegetable protein, TVP]
  portions: { serving: 30, cup: 88 }
  illustration: beans
