- id: potato-boiled
  name: Potato, boiled
  sr28: '11365'
  synonyms: [potato, potatoes, aloo, papa, patata, new potatoes, आलू, 土豆, 감자, بطاطس, картошка]
  portions: { medium: 136, small: 90, large: 250, cup: 156 }
  illustration: potato
- id: tomato
  name: Tomato
  sr28: '11529'
  synonyms: [tamatar, tomate, jitomate]
  portions: { medium: 123, slice: 20, 'cup, chopped': 180 }
  illustration: tomato
- id: broccoli-cooked
  name: Broccoli, cooked
  sr28: '11091'
  synonyms: [broccoli, steamed broccoli, brócoli, tenderstem, broccolini]
  portions: { cup: 156, floret: 10, spear: 37 }
  illustration: broccoli
- id: carrot
  name: Carrot
  sr28: '11124'
  synonyms: [gajar, zanahoria]
  portions: { medium: 61, large: 72, 'cup, chopped': 128 }
  illustration: carrot
- id: cucumber
  name: Cucumber
  sr28: '11205'
  synonyms: [kheera, pepino]
  portions: { 'cup, sliced': 104, whole cucumber: 301, slice: 7 }
  illustration: cucumber
- id: lettuce
  name: Lettuce
  sr28: '11253'
  synonyms: [salad leaves, mixed greens, lechuga, spring mix]
  portions: { cup: 36, bowl: 85, leaf: 10 }
  illustration: leafy_green
- id: spinach-raw
  name: Spinach, raw
  sr28: '11457'
  synonyms: [spinach, baby spinach, palak, espinaca, spinach salad]
  portions: { cup: 30, handful: 25 }
  illustration: leafy_green
- id: onion
  name: Onion
  sr28: '11282'
  synonyms: [red onion, pyaz, cebolla]
  portions: { medium: 110, small: 70, 'cup, chopped': 160, slice: 14, tbsp: 10 }
  illustration: onion
- id: baked-potato
  name: Baked potato
  sr28: '11674'
  synonyms: [jacket potato]
  portions: { medium: 173, small: 138, large: 299 }
  illustration: potato
- id: mashed-potatoes
  name: Mashed potatoes
  sr28: '11934'
  synonyms: [mash, puré de papa]
  portions: { cup: 210, scoop: 70, tbsp: 15 }
  illustration: potato
- id: sweet-potato-baked
  name: Sweet potato, baked
  sr28: '11508'
  synonyms: [sweet potato, camote, shakarkandi, kumara, batata]
  portions: { medium: 114, large: 180, cup: 200 }
  illustration: roasted_sweet_potato
- id: cherry-tomatoes
  name: Cherry tomatoes
  sr28: '11529'
  synonyms: [grape tomatoes]
  portions: { cup: 149, tomato: 17 }
  illustration: tomato
- id: carrots-cooked
  name: Carrots, cooked
  sr28: '11125'
  synonyms: [boiled carrots]
  portions: { 'cup, sliced': 156, carrot: 46 }
  illustration: carrot
- id: baby-carrots
  name: Baby carrots
  sr28: '11960'
  portions: { serving: 85, carrot: 10 }
  illustration: carrot
- id: broccoli-raw
  name: Broccoli, raw
  sr28: '11090'
  portions: { 'cup, chopped': 91, floret: 11 }
  illustration: broccoli
- id: spinach-cooked
  name: Spinach, cooked
  sr28: '11458'
  portions: { cup: 180, tbsp: 12 }
  illustration: leafy_green
- id: romaine-lettuce
  name: Romaine lettuce
  sr28: '11251'
  synonyms: [cos lettuce, little gem]
  portions: { cup: 47, leaf: 10 }
  illustration: leafy_green
- id: iceberg-lettuce
  name: Iceberg lettuce
  sr28: '11252'
  portions: { cup: 72, leaf: 8 }
  illustration: leafy_green
- id: arugula
  name: Arugula
  sr28: '11959'
  synonyms: [rocket, rucola]
  portions: { cup: 20, handful: 20 }
  illustration: leafy_green
- id: kale
  name: Kale
  sr28: '11233'
  synonyms: [curly kale]
  portions: { 'cup, chopped': 21, handful: 25 }
  illustration: leafy_green
- id: spring-onion
  name: Spring onion
  sr28: '11291'
  synonyms: [scallion, green onion]
  portions: { whole spring onion: 15, tbsp: 6, 'cup, chopped': 100 }
  illustration: onion
- id: garlic
  name: Garlic
  sr28: '11215'
  synonyms: [lehsun, ajo]
  portions: { clove: 3, tsp: 3 }
  illustration: garlic
- id: ginger
  name: Ginger
  sr28: '11216'
  synonyms: [adrak, jengibre]
  portions: { tsp: 2, piece: 11 }
  illustration: ginger_root
- id: bell-pepper-red
  name: Bell pepper, red
  sr28: '11821'
  synonyms: [bell pepper, red pepper, capsicum, sweet pepper, pimiento]
  portions: { medium: 119, 'cup, chopped': 149, strip: 10 }
  illustration: bell_pepper
- id: bell-pepper-green
  name: Bell pepper, green
  sr28: '11333'
  synonyms: [green pepper, shimla mirch]
  portions: { medium: 119, 'cup, chopped': 149 }
  illustration: bell_pepper
- id: chili-pepper
  name: Chili pepper
  sr28: '11670'
  synonyms: [green chilli, chilli, hari mirch, chile]
  portions: { small: 5, large: 45 }
  illustration: hot_pepper
- id: jalapeno
  name: Jalapeño
  sr28: '11979'
  portions: { pepper: 14, 'cup, sliced': 90 }
  illustration: hot_pepper
- id: mushrooms
  name: Mushrooms
  sr28: '11260'
  synonyms: [button mushrooms, champiñones]
  portions: { 'cup, sliced': 70, medium: 18 }
  illustration: mushroom
- id: mushrooms-cooked
  name: Mushrooms, cooked
  sr28: '11261'
  synonyms: [sautéed mushrooms]
  portions: { cup: 156, mushroom: 12 }
  illustration: mushroom
- id: shiitake-mushrooms-cooked
  name: Shiitake mushrooms, cooked
  sr28: '11269'
  synonyms: [shiitake]
  portions: { cup: 145, mushroom: 18 }
  illustration: mushroom
- id: sweet-corn
  name: Sweet corn
  sr28: '11168'
  synonyms: [corn, sweetcorn, maize, maíz]
  portions: { cup: 149, tbsp: 10 }
  illustration: ear_of_corn
- id: corn-on-the-cob
  name: Corn on the cob
  sr28: '11168'
  synonyms: [bhutta, mazorca, choclo]
  portions: { ear: 103, small ear: 89 }
  illustration: ear_of_corn
- id: peas-cooked
  name: Peas, cooked
  sr28: '11313'
  synonyms: [peas, green peas, garden peas, matar, guisantes]
  portions: { cup: 160, tbsp: 10 }
  illustration: pea_pod
- id: green-beans-cooked
  name: Green beans, cooked
  sr28: '11053'
  synonyms: [green beans, french beans, string beans, runner beans, ejotes]
  portions: { cup: 125, handful: 60 }
  illustration: pea_pod
- id: snap-peas
  name: Snap peas
  sr28: '11300'
  synonyms: [snow peas, mangetout, sugar snaps]
  portions: { cup: 63, pod: 3.4 }
  illustration: pea_pod
- id: mixed-vegetables-cooked
  name: Mixed vegetables, cooked
  sr28: '11584'
  synonyms: [vegetables, veggies, mixed veg, steamed vegetables]
  portions: { cup: 182, serving: 90 }
  illustration: broccoli
- id: cauliflower-cooked
  name: Cauliflower, cooked
  sr28: '11136'
  synonyms: [cauliflower, gobi, coliflor]
  portions: { cup: 124, floret: 18 }
  illustration: broccoli
- id: cauliflower-raw
  name: Cauliflower, raw
  sr28: '11135'
  synonyms: [cauliflower rice]
  portions: { 'cup, chopped': 107, floret: 13, whole cauliflower: 588 }
  illustration: broccoli
- id: cabbage
  name: Cabbage
  sr28: '11109'
  synonyms: [patta gobi, repollo]
  portions: { cup: 70, leaf: 23, whole cabbage: 908 }
  illustration: leafy_green
- id: cabbage-cooked
  name: Cabbage, cooked
  sr28: '11110'
  portions: { cup: 150 }
  illustration: leafy_green
- id: red-cabbage
  name: Red cabbage
  sr28: '11112'
  portions: { cup: 70 }
  illustration: leafy_green
- id: bok-choy-cooked
  name: Bok choy, cooked
  sr28: '11117'
  synonyms: [pak choi]
  portions: { cup: 170, head: 100 }
  illustration: leafy_green
- id: brussels-sprouts-cooked
  name: Brussels sprouts, cooked
  sr28: '11099'
  synonyms: [sprouts]
  portions: { cup: 156, sprout: 21 }
  illustration: leafy_green
- id: collard-greens-cooked
  name: Collard greens, cooked
  sr28: '11162'
  synonyms: [spring greens, couve]
  portions: { cup: 190 }
  illustration: leafy_green
- id: swiss-chard-cooked
  name: Swiss chard, cooked
  sr28: '11148'
  synonyms: [silverbeet, acelga]
  portions: { cup: 175 }
  illustration: leafy_green
- id: zucchini-cooked
  name: Zucchini, cooked
  sr28: '11478'
  synonyms: [zucchini, courgette, calabacín]
  portions: { 'cup, sliced': 180, medium: 170 }
  illustration: cucumber
- id: eggplant-cooked
  name: Eggplant, cooked
  sr28: '11210'
  synonyms: [eggplant, aubergine, brinjal, baingan, berenjena]
  portions: { cup: 99, slice: 25 }
  illustration: eggplant
- id: asparagus-cooked
  name: Asparagus, cooked
  sr28: '11012'
  synonyms: [espárragos]
  portions: { cup: 180, spear: 15 }
  illustration: leafy_green
- id: celery
  name: Celery
  sr28: '11143'
  synonyms: [apio]
  portions: { stalk: 40, 'cup, chopped': 101 }
  illustration: leafy_green
- id: beets-cooked
  name: Beets, cooked
  sr28: '11081'
  synonyms: [beetroot, remolacha, chukandar]
  portions: { whole beet: 50, 'cup, sliced': 170 }
  illustration: roasted_sweet_potato
- id: butternut-squash-baked
  name: Butternut squash, baked
  sr28: '11486'
  synonyms: [squash, winter squash]
  portions: { 'cup, diced': 205 }
  illustration: roasted_sweet_potato
- id: pumpkin-cooked
  name: Pumpkin, cooked
  sr28: '11423'
  synonyms: [kaddu, calabaza, zapallo]
  portions: { cup: 245, piece: 80 }
  illustration: roasted_sweet_potato
- id: okra-cooked
  name: Okra, cooked
  sr28: '11279'
  synonyms: [bhindi, lady finger, ladies fingers]
  portions: { 'cup, sliced': 160, pod: 11 }
  illustration: pea_pod
- id: bitter-gourd-cooked
  name: Bitter gourd, cooked
  sr28: '11025'
  synonyms: [karela, bitter melon]
  portions: { cup: 124 }
  illustration: cucumber
- id: bottle-gourd-cooked
  name: Bottle gourd, cooked
  sr28: '11219'
  synonyms: [lauki, dudhi, calabash]
  portions: { cup: 146 }
  illustration: cucumber
- id: radish
  name: Radish
  sr28: '11429'
  synonyms: [rábano]
  portions: { 'cup, sliced': 116, medium: 4.5 }
  illustration: carrot
- id: daikon
  name: Daikon
  sr28: '11430'
  synonyms: [mooli, white radish]
  portions: { 'cup, sliced': 116, whole daikon: 338 }
  illustration: carrot
- id: parsnip-cooked
  name: Parsnip, cooked
  sr28: '11299'
  portions: { 'cup, sliced': 156, whole parsnip: 98 }
  illustration: carrot
- id: turnip-cooked
  name: Turnip, cooked
  sr28: '11565'
  synonyms: [shalgam]
  portions: { 'cup, diced': 156 }
  illustration: potato
- id: rutabaga-cooked
  name: Rutabaga, cooked
  sr28: '11436'
  synonyms: [swede, neeps]
  portions: { 'cup, diced': 170 }
  illustration: potato
- id: leek-cooked
  name: Leek, cooked
  sr28: '11247'
  synonyms: [puerro]
  portions: { whole leek: 124, cup: 104 }
  illustration: onion
- id: artichoke-cooked
  name: Artichoke, cooked
  sr28: '11008'
  synonyms: [alcachofa, artichoke hearts]
  portions: { medium: 120, cup: 168 }
  illustration: leafy_green
- id: bean-sprouts
  name: Bean sprouts
  sr28: '11043'
  synonyms: [mung bean sprouts]
  portions: { cup: 104, handful: 30 }
  illustration: leafy_green
- id: cilantro
  name: Cilantro
  sr28: '11165'
  synonyms: [coriander, coriander leaves, dhania]
  portions: { tbsp: 1, cup: 16 }
  illustration: herb
- id: plantain-boiled
  name: Plantain, boiled
  sr28: '09278'
  synonyms: [plantain, matoke, plátano macho]
  portions: { 'cup, sliced': 154, whole plantain: 180 }
  illustration: banana
- id: plantain-fried
  name: Plantain, fried
  sr28: '09447'
  synonyms: [dodo, maduros, aloco, tajadas]
  portions: { cup: 169, slice: 20 }
  illustration: banana
- id: yam-boiled
  name: Yam, boiled
  sr28: '11602'
  synonyms: [yam, ñame]
  portions: { 'cup, diced': 136, slice: 100 }
  illustration: roasted_sweet_potato
- id: taro-cooked
  name: Taro, cooked
  sr28: '11519'
  synonyms: [arbi, cocoyam, dasheen]
  portions: { 'cup, sliced': 132 }
  illustration: roasted_sweet_potato
- id: olives-black
  name: Olives, black
  sr28: '09193'
  synonyms: [olives, aceitunas]
  portions: { handful: 30, olive: 4, cup: 135 }
  illustration: olive
- id: olives-green
  name: Olives, green
  sr28: '09195'
  portions: { handful: 30, olive: 3 }
  illustration: olive
- id: pickle-dill
  name: Pickle, dill
  sr28: '11937'
  synonyms: [pickles, gherkin]
  portions: { spear: 35, whole pickle: 65, slice: 7 }
  illustration: cucumber
- id: kimchi
  name: Kimchi
  sr28: '11118'
  synonyms: [kimchee, 김치]
  portions: { side dish: 40, cup: 150, tbsp: 15 }
  illustration: leafy_green
- id: sauerkraut
  name: Sauerkraut
  sr28: '11439'
  portions: { cup: 142, tbsp: 15 }
  illustration: leafy_green
- id: tomatoes-canned
  name: Tomatoes, canned
  sr28: '11531'
  synonyms: [tinned tomatoes, chopped tomatoes]
  portions: { cup: 240, can: 400 }
  illustration: tomato
- id: onion-sauteed
  name: Onion, sautéed
  sr28: '11286'
  synonyms: [fried onion, grilled onion, caramelized onion]
  portions: { serving: 45, cup: 87, tbsp: 8 }
  illustration: onion
- id: nopales-cooked
  name: Nopales, cooked
  sr28: '11964'
  synonyms: [nopal, cactus]
  portions: { cup: 149 }
  illustration: leafy_green
- id: potato-raw
  name: Potato, raw
  sr28: '11352'
  portions: { medium: 213, small: 170, large: 369 }
  illustration: potato
- id: sweet-potato-raw
  name: Sweet potato, raw
  sr28: '11507'
  portions: { medium: 130 }
  illustration: roasted_sweet_potato
