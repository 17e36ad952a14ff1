- id: chicken-breast-cooked
  name: Chicken breast, cooked
  sr28: '05064'
  synonyms:
    [
      chicken,
      chicken breast,
      roast chicken breast,
      pollo,
      murgh,
      chicken fillet,
      pechuga de pollo,
      boiled chicken,
      chicken without skin,
      smoked chicken,
      चिकन,
      鸡肉,
      鶏肉,
      닭고기,
      دجاج,
      курица,
    ]
  portions: { breast: 172, serving: 85, 'cup, chopped': 140 }
  illustration: poultry_leg
- id: beef-cooked
  name: Beef, cooked
  sr28: '13361'
  synonyms: [beef, carne de res]
  portions: { serving: 85, 'cup, chopped': 140 }
  illustration: cut_of_meat
- id: steak-sirloin-cooked
  name: Steak, sirloin, cooked
  sr28: '13930'
  synonyms: [steak, beef steak, bistec, grilled steak]
  portions: { steak: 170, serving: 85 }
  illustration: cut_of_meat
- id: bacon-cooked
  name: Bacon, cooked
  sr28: '10862'
  synonyms: [bacon, streaky bacon, tocino]
  portions: { slice: 11.5, rasher: 11.5 }
  illustration: bacon
- id: ground-beef-cooked
  name: Ground beef, cooked
  sr28: '23570'
  synonyms: [beef mince, minced beef, mince, carne molida]
  portions: { serving: 85, cup: 125 }
  illustration: cut_of_meat
- id: ham-sliced
  name: Ham, sliced
  sr28: '07029'
  synonyms: [ham, deli ham, jamón]
  portions: { slice: 28, thin slice: 12 }
  illustration: bacon
- id: pork-sausage-cooked
  name: Pork sausage, cooked
  sr28: '07064'
  synonyms: [sausage, breakfast sausage, banger, salchicha, sausage patty]
  portions: { sausage: 48, small link: 23, patty: 27 }
  illustration: hot_dog
- id: pork-roasted
  name: Pork, roasted
  sr28: '10023'
  synonyms: [pork, roast pork, pork loin, cerdo]
  portions: { serving: 85, slice: 40, 'cup, chopped': 135 }
  illustration: cut_of_meat
- id: turkey-roasted
  name: Turkey, roasted
  sr28: '05168'
  synonyms: [turkey, pavo]
  portions: { serving: 85, slice: 28, 'cup, chopped': 140 }
  illustration: poultry_leg
- id: chicken-breast-grilled
  name: Chicken breast, grilled
  sr28: '05747'
  synonyms: [grilled chicken]
  portions: { breast: 172, serving: 85, 'cup, chopped': 140 }
  illustration: poultry_leg
- id: chicken-thigh-cooked
  name: Chicken thigh, cooked
  sr28: '05098'
  synonyms: [skinless chicken thigh]
  portions: { thigh: 85, 'cup, chopped': 140 }
  illustration: poultry_leg
- id: chicken-thigh-with-skin-roasted
  name: Chicken thigh with skin, roasted
  sr28: '05094'
  portions: { thigh: 110 }
  illustration: poultry_leg
- id: chicken-drumstick-roasted
  name: Chicken drumstick, roasted
  sr28: '05069'
  synonyms: [chicken leg]
  portions: { drumstick: 75 }
  illustration: poultry_leg
- id: chicken-wings-roasted
  name: Chicken wings, roasted
  sr28: '05103'
  synonyms: [wings]
  portions: { wing: 34 }
  illustration: poultry_leg
- id: roast-chicken-with-skin
  name: Roast chicken with skin
  sr28: '05009'
  synonyms: [roast chicken, rotisserie chicken, peri peri chicken]
  portions: { serving: 120, quarter: 180, 'cup, chopped': 140 }
  illustration: poultry_leg
- id: fried-chicken
  name: Fried chicken
  sr28: '05007'
  synonyms: [pollo frito, kfc, kfc chicken]
  portions: { piece: 130, drumstick: 75 }
  illustration: poultry_leg
- id: chicken-breast-raw
  name: Chicken breast, raw
  sr28: '05062'
  portions: { breast: 220, serving: 113 }
  illustration: poultry_leg
- id: ground-chicken-cooked
  name: Ground chicken, cooked
  sr28: '05333'
  synonyms: [chicken mince]
  portions: { serving: 85, cup: 125 }
  illustration: poultry_leg
- id: turkey-breast-roasted
  name: Turkey breast, roasted
  sr28: '05220'
  portions: { serving: 85, slice: 28 }
  illustration: poultry_leg
- id: ground-turkey-cooked
  name: Ground turkey, cooked
  sr28: '05666'
  synonyms: [turkey mince]
  portions: { serving: 85, cup: 125 }
  illustration: poultry_leg
- id: duck-roasted
  name: Duck, roasted
  sr28: '05140'
  synonyms: [pato]
  portions: { serving: 100, 'cup, chopped': 140 }
  illustration: poultry_leg
- id: steak-ribeye-cooked
  name: Steak, ribeye, cooked
  sr28: '23227'
  synonyms: [rib eye, entrecôte]
  portions: { steak: 225, serving: 85 }
  illustration: cut_of_meat
- id: steak-fillet-cooked
  name: Steak, fillet, cooked
  sr28: '13439'
  synonyms: [filet mignon, beef tenderloin]
  portions: { steak: 140, serving: 85 }
  illustration: cut_of_meat
- id: ground-beef-extra-lean-cooked
  name: Ground beef, extra lean, cooked
  sr28: '23560'
  synonyms: [lean mince, '5% fat mince']
  portions: { serving: 85, cup: 125 }
  illustration: cut_of_meat
- id: ground-beef-raw
  name: Ground beef, raw
  sr28: '23567'
  synonyms: [raw beef mince]
  portions: { serving: 113 }
  illustration: cut_of_meat
- id: beef-patty-cooked
  name: Beef patty, cooked
  sr28: '23573'
  synonyms: [burger patty, hamburger patty, burger no bun, bunless burger]
  portions: { patty: 85 }
  illustration: cut_of_meat
- id: roast-beef
  name: Roast beef
  sr28: '13399'
  portions: { serving: 85, slice: 28 }
  illustration: cut_of_meat
- id: beef-brisket-cooked
  name: Beef brisket, cooked
  sr28: '13369'
  portions: { serving: 85, slice: 40 }
  illustration: cut_of_meat
- id: corned-beef
  name: Corned beef
  sr28: '13347'
  synonyms: [salt beef]
  portions: { serving: 85, slice: 28 }
  illustration: cut_of_meat
- id: beef-liver-cooked
  name: Beef liver, cooked
  sr28: '13327'
  synonyms: [liver, hígado, kaleji]
  portions: { slice: 81 }
  illustration: cut_of_meat
- id: pork-chop-cooked
  name: Pork chop, cooked
  sr28: '10038'
  synonyms: [chuleta]
  portions: { chop: 145, serving: 85 }
  illustration: cut_of_meat
- id: pork-tenderloin-cooked
  name: Pork tenderloin, cooked
  sr28: '10222'
  synonyms: [pork fillet]
  portions: { serving: 85 }
  illustration: cut_of_meat
- id: pork-ribs-cooked
  name: Pork ribs, cooked
  sr28: '10193'
  synonyms: [ribs, baby back ribs, spare ribs, costillas, barbecue ribs, pork spare ribs]
  portions: { serving: 140, rib: 35, half rack: 220 }
  illustration: meat_on_bone
- id: ground-pork-cooked
  name: Ground pork, cooked
  sr28: '10220'
  synonyms: [pork mince]
  portions: { serving: 85, cup: 125 }
  illustration: cut_of_meat
- id: pulled-pork
  name: Pulled pork
  sr28: '22972'
  portions: { serving: 120, cup: 249 }
  illustration: cut_of_meat
- id: lamb-cooked
  name: Lamb, cooked
  sr28: '17227'
  synonyms: [lamb, roast lamb, cordero]
  portions: { serving: 85, slice: 30 }
  illustration: meat_on_bone
- id: lamb-chop-cooked
  name: Lamb chop, cooked
  sr28: '17237'
  portions: { chop: 64 }
  illustration: meat_on_bone
- id: ground-lamb-cooked
  name: Ground lamb, cooked
  sr28: '17225'
  synonyms: [lamb mince]
  portions: { serving: 85, cup: 116 }
  illustration: cut_of_meat
- id: goat-cooked
  name: Goat, cooked
  sr28: '17169'
  synonyms: [mutton, chevon, cabrito]
  portions: { serving: 85, piece: 30 }
  illustration: meat_on_bone
- id: veal-cooked
  name: Veal, cooked
  sr28: '17089'
  synonyms: [ternera]
  portions: { serving: 85 }
  illustration: cut_of_meat
- id: venison-cooked
  name: Venison, cooked
  sr28: '17165'
  synonyms: [deer]
  portions: { serving: 85 }
  illustration: cut_of_meat
- id: back-bacon-cooked
  name: Back bacon, cooked
  sr28: '10998'
  synonyms: [canadian bacon]
  portions: { slice: 14, rasher: 25 }
  illustration: bacon
- id: turkey-bacon-cooked
  name: Turkey bacon, cooked
  sr28: '07973'
  portions: { slice: 8 }
  illustration: bacon
- id: ham-roasted
  name: Ham, roasted
  sr28: '10136'
  synonyms: [gammon]
  portions: { serving: 85, 'cup, diced': 140 }
  illustration: cut_of_meat
- id: turkey-sliced
  name: Turkey, sliced
  sr28: '07081'
  synonyms: [deli turkey, turkey lunch meat]
  portions: { slice: 16, serving: 56 }
  illustration: cut_of_meat
- id: chicken-sliced
  name: Chicken, sliced
  sr28: '07961'
  synonyms: [deli chicken]
  portions: { slice: 12, serving: 56 }
  illustration: cut_of_meat
- id: italian-sausage-cooked
  name: Italian sausage, cooked
  sr28: '07089'
  portions: { link: 75 }
  illustration: hot_dog
- id: bratwurst-cooked
  name: Bratwurst, cooked
  sr28: '07013'
  portions: { link: 85 }
  illustration: hot_dog
- id: chicken-sausage-cooked
  name: Chicken sausage, cooked
  sr28: '07923'
  portions: { link: 84 }
  illustration: hot_dog
- id: kielbasa
  name: Kielbasa
  sr28: '07968'
  synonyms: [polish sausage, smoked sausage]
  portions: { serving: 85 }
  illustration: hot_dog
- id: frankfurter
  name: Frankfurter
  sr28: '07949'
  synonyms: [wiener, hot dog sausage]
  portions: { frank: 52 }
  illustration: hot_dog
- id: chorizo
  name: Chorizo
  sr28: '07019'
  portions: { link: 60, slice: 5 }
  illustration: hot_dog
- id: salami
  name: Salami
  sr28: '07071'
  portions: { slice: 10, serving: 28 }
  illustration: bacon
- id: pepperoni
  name: Pepperoni
  sr28: '07057'
  portions: { serving: 28, slice: 2 }
  illustration: bacon
- id: mortadella
  name: Mortadella
  sr28: '07050'
  portions: { slice: 15 }
  illustration: bacon
- id: black-pudding
  name: Black pudding
  sr28: '07005'
  synonyms: [blood sausage, morcilla]
  portions: { slice: 25 }
  illustration: bacon
- id: meatballs
  name: Meatballs
  sr28: '07972'
  synonyms: [albóndigas]
  portions: { serving: 85, meatball: 28 }
  illustration: cut_of_meat
- id: pot-roast
  name: Pot roast
  sr28: '13373'
  synonyms: [chuck roast, braised beef]
  portions: { serving: 113, slice: 42 }
  illustration: cut_of_meat
- id: chicken-thigh-raw
  name: Chicken thigh, raw
  sr28: '05096'
  portions: { thigh: 149, serving: 113 }
  illustration: poultry_leg
- id: chicken-patty-breaded
  name: Chicken patty, breaded
  sr28: '05324'
  synonyms: [chicken cutlet]
  portions: { patty: 60 }
  illustration: poultry_leg
- id: ground-beef-extra-lean-raw
  name: Ground beef, extra lean, raw
  sr28: '23557'
  portions: { serving: 113 }
  illustration: cut_of_meat
- id: ground-turkey-raw
  name: Ground turkey, raw
  sr28: '05665'
  portions: { serving: 113 }
  illustration: poultry_leg
- id: steak-sirloin-raw
  name: Steak, sirloin, raw
  sr28: '13929'
  portions: { steak: 225, serving: 113 }
  illustration: cut_of_meat
- id: pork-tenderloin-raw
  name: Pork tenderloin, raw
  sr28: '10060'
  portions: { serving: 113 }
  illustration: cut_of_meat
