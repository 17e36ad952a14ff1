- id: rice-cooked
  name: Rice, cooked
  sr28: '20045'
  synonyms:
    [
      rice,
      white rice,
      steamed rice,
      boiled rice,
      basmati rice,
      jasmine rice,
      chawal,
      arroz,
      arroz blanco,
      ofada rice,
      nasi putih,
      चावल,
      米饭,
      ご飯,
      밥,
      أرز,
      рис,
    ]
  portions: { cup: 158, bowl: 200, katori: 120, tbsp: 12 }
  illustration: cooked_rice
- id: pasta-cooked
  name: Pasta, cooked
  sr28: '20121'
  synonyms: [pasta, spaghetti, penne, macaroni, fusilli, linguine, tagliatelle, orzo]
  portions: { cup: 140, plate: 250 }
  illustration: spaghetti
- id: oatmeal-cooked
  name: Oatmeal, cooked
  sr28: '08121'
  synonyms: [oatmeal, cooked oats, porridge with water, avena]
  portions: { cup: 234, bowl: 300 }
  illustration: bowl_with_spoon
- id: oats-dry
  name: Oats, dry
  sr28: '08120'
  synonyms: [oats, rolled oats, porridge oats, steel cut oats, old-fashioned oats, quick oats]
  portions: { serving: 40, cup: 81, tbsp: 5 }
  illustration: bowl_with_spoon
- id: brown-rice-cooked
  name: Brown rice, cooked
  sr28: '20037'
  synonyms: [brown rice, wholegrain rice, arroz integral]
  portions: { cup: 202, bowl: 200, katori: 120, tbsp: 12 }
  illustration: cooked_rice
- id: corn-flakes
  name: Corn flakes
  sr28: '08020'
  synonyms: [cereal, cornflakes, breakfast cereal]
  portions: { cup: 28, bowl: 40 }
  illustration: bowl_with_spoon
- id: short-grain-rice-cooked
  name: Short-grain rice, cooked
  sr28: '20053'
  synonyms: [sushi rice, gohan, bap]
  portions: { bowl: 160, cup: 186 }
  illustration: cooked_rice
- id: sticky-rice-cooked
  name: Sticky rice, cooked
  sr28: '20055'
  synonyms: [glutinous rice, khao niao]
  portions: { cup: 174, ball: 60 }
  illustration: cooked_rice
- id: wild-rice-cooked
  name: Wild rice, cooked
  sr28: '20089'
  portions: { cup: 164 }
  illustration: cooked_rice
- id: rice-uncooked
  name: Rice, uncooked
  sr28: '20044'
  synonyms: [raw rice, dry rice]
  portions: { serving: 60, cup: 185 }
  illustration: cooked_rice
- id: whole-wheat-pasta-cooked
  name: Whole wheat pasta, cooked
  sr28: '20125'
  synonyms: [wholemeal pasta, brown pasta]
  portions: { cup: 140, plate: 250 }
  illustration: spaghetti
- id: pasta-uncooked
  name: Pasta, uncooked
  sr28: '20120'
  synonyms: [dry pasta, dry spaghetti]
  portions: { serving: 75, cup: 100 }
  illustration: spaghetti
- id: egg-noodles-cooked
  name: Egg noodles, cooked
  sr28: '20110'
  synonyms: [noodles]
  portions: { cup: 160, bowl: 250 }
  illustration: steaming_bowl
- id: rice-noodles-cooked
  name: Rice noodles, cooked
  sr28: '20134'
  synonyms: [rice vermicelli, bee hoon]
  portions: { cup: 176, bowl: 250 }
  illustration: steaming_bowl
- id: soba-noodles-cooked
  name: Soba noodles, cooked
  sr28: '20115'
  synonyms: [soba, buckwheat noodles, そば]
  portions: { cup: 114, bowl: 200 }
  illustration: steaming_bowl
- id: instant-noodles-dry
  name: Instant noodles, dry
  sr28: '06583'
  synonyms:
    [instant ramen, ramen noodles, maggi, indomie, instant noodles, shin ramen, 라면, 方便面]
  portions: { packet: 85 }
  illustration: steaming_bowl
- id: instant-oatmeal-flavored-dry
  name: Instant oatmeal, flavored, dry
  sr28: '08680'
  portions: { packet: 43 }
  illustration: bowl_with_spoon
- id: granola
  name: Granola
  sr28: '08037'
  portions: { serving: 50, cup: 122, tbsp: 8 }
  illustration: bowl_with_spoon
- id: toasted-oat-cereal
  name: Toasted oat cereal
  sr28: '08013'
  synonyms: [cheerios, oat rings]
  portions: { cup: 28, bowl: 40 }
  illustration: bowl_with_spoon
- id: crisp-rice-cereal
  name: Crisp rice cereal
  sr28: '08065'
  synonyms: [rice krispies]
  portions: { cup: 26, bowl: 35 }
  illustration: bowl_with_spoon
- id: wheat-biscuit-cereal
  name: Wheat biscuit cereal
  sr28: '42237'
  synonyms: [weetabix, weet-bix]
  portions: { biscuit: 18 }
  illustration: bowl_with_spoon
- id: grits-cooked
  name: Grits, cooked
  sr28: '08091'
  portions: { cup: 257 }
  illustration: bowl_with_spoon
- id: cream-of-wheat-cooked
  name: Cream of wheat, cooked
  sr28: '08113'
  synonyms: [farina, semolina porridge]
  portions: { cup: 240 }
  illustration: bowl_with_spoon
- id: quinoa-cooked
  name: Quinoa, cooked
  sr28: '20137'
  synonyms: [quinoa, quinua]
  portions: { cup: 185, tbsp: 12 }
  illustration: cooked_rice
- id: couscous-cooked
  name: Couscous, cooked
  sr28: '20029'
  portions: { cup: 157, tbsp: 10 }
  illustration: cooked_rice
- id: bulgur-cooked
  name: Bulgur, cooked
  sr28: '20013'
  synonyms: [bulgar wheat, cracked wheat, dalia, freekeh]
  portions: { cup: 182 }
  illustration: cooked_rice
- id: barley-cooked
  name: Barley, cooked
  sr28: '20006'
  synonyms: [pearl barley, farro]
  portions: { cup: 157 }
  illustration: cooked_rice
- id: millet-cooked
  name: Millet, cooked
  sr28: '20032'
  synonyms: [bajra]
  portions: { cup: 174 }
  illustration: cooked_rice
- id: buckwheat-cooked
  name: Buckwheat, cooked
  sr28: '20010'
  synonyms: [kasha, grechka, гречка]
  portions: { cup: 168 }
  illustration: cooked_rice
- id: puffed-rice
  name: Puffed rice
  sr28: '08156'
  synonyms: [murmura, muri]
  portions: { cup: 14 }
  illustration: cooked_rice
- id: flour-all-purpose
  name: Flour, all-purpose
  sr28: '20081'
  synonyms: [flour, plain flour, maida, harina]
  portions: { cup: 125, tbsp: 8 }
  illustration: sheaf_of_rice
- id: flour-whole-wheat
  name: Flour, whole wheat
  sr28: '20080'
  synonyms: [atta, wholemeal flour]
  portions: { cup: 120, tbsp: 8 }
  illustration: sheaf_of_rice
- id: chickpea-flour
  name: Chickpea flour
  sr28: '16157'
  synonyms: [besan, gram flour]
  portions: { cup: 92, tbsp: 6 }
  illustration: sheaf_of_rice
- id: frosted-corn-flakes
  name: Frosted corn flakes
  sr28: '08069'
  synonyms: [frosted flakes, frosties, zucaritas]
  portions: { cup: 40, bowl: 40 }
  illustration: bowl_with_spoon
- id: bran-flakes
  name: Bran flakes
  sr28: '08029'
  portions: { cup: 40, bowl: 40 }
  illustration: bowl_with_spoon
- id: raisin-bran
  name: Raisin bran
  sr28: '08060'
  synonyms: [sultana bran]
  portions: { cup: 59, bowl: 59 }
  illustration: bowl_with_spoon
- id: honey-oat-cereal
  name: Honey oat cereal
  sr28: '08045'
  synonyms: [honey nut cheerios]
  portions: { cup: 37, bowl: 37 }
  illustration: bowl_with_spoon
- id: chocolate-rice-cereal
  name: Chocolate rice cereal
  sr28: '08014'
  synonyms: [coco pops, cocoa krispies]
  portions: { cup: 41, bowl: 41 }
  illustration: bowl_with_spoon
- id: rice-and-wheat-flakes
  name: Rice and wheat flakes
  sr28: '08067'
  synonyms: [special k]
  portions: { cup: 31, bowl: 35 }
  illustration: bowl_with_spoon
- id: shredded-wheat
  name: Shredded wheat
  sr28: '08147'
  portions: { biscuit: 24, cup: 49 }
  illustration: bowl_with_spoon
- id: wheat-squares-cereal
  name: Wheat squares cereal
  sr28: '08082'
  synonyms: [shreddies, wheat chex]
  portions: { bowl: 45, cup: 63 }
  illustration: bowl_with_spoon
- id: quinoa-uncooked
  name: Quinoa, uncooked
  sr28: '20035'
  portions: { serving: 45, cup: 170 }
  illustration: sheaf_of_rice
- id: brown-rice-uncooked
  name: Brown rice, uncooked
  sr28: '20036'
  portions: { serving: 45, cup: 185 }
  illustration: sheaf_of_rice
- id: couscous-uncooked
  name: Couscous, uncooked
  sr28: '20028'
  portions: { serving: 45, cup: 173 }
  illustration: sheaf_of_rice
