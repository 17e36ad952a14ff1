- id: pizza-cheese
  name: Pizza, cheese
  sr28: '21299'
  synonyms: [pizza]
  portions: { slice: 107, whole (12-inch): 629, small (10-inch): 437, large (14-inch): 856 }
  illustration: pizza
- id: hamburger
  name: Hamburger
  sr28: '21113'
  synonyms: [burger, beef burger, hamburguesa]
  portions: { burger: 218, small burger: 110 }
  illustration: hamburger
- id: french-fries
  name: French fries
  sr28: '21138'
  synonyms: [fries, chips, papas fritas, patatas fritas]
  portions: { medium: 117, small: 71, large: 154 }
  illustration: french_fries
- id: pizza-pepperoni
  name: Pizza, pepperoni
  sr28: '21302'
  portions: { slice: 111, whole (12-inch): 652, small (10-inch): 453, large (14-inch): 888 }
  illustration: pizza
- id: pizza-meat-and-vegetable
  name: Pizza, meat and vegetable
  sr28: '21304'
  synonyms: [supreme pizza]
  portions: { slice: 136, whole (12-inch): 799, small (10-inch): 555, large (14-inch): 1088 }
  illustration: pizza
- id: pizza-thin-crust
  name: Pizza, thin crust
  sr28: '21301'
  portions: { slice: 76, whole (12-inch): 447, small (10-inch): 310, large (14-inch): 608 }
  illustration: pizza
- id: cheeseburger
  name: Cheeseburger
  sr28: '21398'
  portions: { burger: 199, small burger: 127 }
  illustration: hamburger
- id: oven-fries
  name: Oven fries
  sr28: '11403'
  synonyms: [oven chips]
  portions: { serving: 120 }
  illustration: french_fries
- id: hash-browns
  name: Hash browns
  sr28: '21026'
  synonyms: [latkes, potato waffles]
  portions: { patty: 55, cup: 156 }
  illustration: potato
- id: onion-rings
  name: Onion rings
  sr28: '21130'
  portions: { serving: 117, ring: 15 }
  illustration: onion
- id: chicken-nuggets
  name: Chicken nuggets
  sr28: '21229'
  synonyms: [nuggets, mcnuggets, popcorn chicken]
  portions: { serving of 6: 96, nugget: 16 }
  illustration: poultry_leg
- id: chicken-tenders
  name: Chicken tenders
  sr28: '21401'
  synonyms: [chicken strips, chicken fingers, goujons]
  portions: { strip: 35 }
  illustration: poultry_leg
- id: crispy-chicken-sandwich
  name: Crispy chicken sandwich
  sr28: '21230'
  synonyms: [chicken burger, mcchicken, zinger burger, fried chicken sandwich]
  portions: { sandwich: 219 }
  illustration: hamburger
- id: grilled-chicken-sandwich
  name: Grilled chicken sandwich
  sr28: '21490'
  synonyms: [chicken sandwich]
  portions: { sandwich: 230 }
  illustration: sandwich
- id: turkey-sub
  name: Turkey sub
  sr28: '21155'
  synonyms: [turkey sandwich]
  portions: { '6-inch sub': 184 }
  illustration: sandwich
- id: cold-cut-sub
  name: Cold cut sub
  sr28: '21124'
  synonyms: [sub sandwich, hoagie, italian sub]
  portions: { '6-inch sub': 196 }
  illustration: sandwich
- id: meatball-sub
  name: Meatball sub
  sr28: '21158'
  portions: { '6-inch sub': 209 }
  illustration: sandwich
- id: cheesesteak
  name: Cheesesteak
  sr28: '21160'
  synonyms: [philly cheesesteak, steak sandwich]
  portions: { '6-inch sub': 201 }
  illustration: sandwich
- id: egg-muffin-sandwich
  name: Egg muffin sandwich
  sr28: '21021'
  synonyms: [breakfast sandwich, egg mcmuffin]
  portions: { sandwich: 126 }
  illustration: sandwich
- id: grilled-chicken-wrap
  name: Grilled chicken wrap
  sr28: '21518'
  synonyms: [chicken wrap]
  portions: { wrap: 123, large wrap: 250 }
  illustration: burrito
- id: hot-dog
  name: Hot dog
  sr28: '21118'
  synonyms: [hotdog]
  portions: { hot dog: 98 }
  illustration: hot_dog
- id: corn-dog
  name: Corn dog
  sr28: '22973'
  portions: { corn dog: 78 }
  illustration: hot_dog
- id: burrito-beef-and-bean
  name: Burrito, beef and bean
  sr28: '21064'
  synonyms: [burrito]
  portions: { burrito: 241 }
  illustration: burrito
- id: burrito-bean-and-cheese
  name: Burrito, bean and cheese
  sr28: '21061'
  portions: { burrito: 185 }
  illustration: burrito
- id: breakfast-burrito
  name: Breakfast burrito
  sr28: '21519'
  portions: { burrito: 109, large burrito: 220 }
  illustration: burrito
- id: taco-beef
  name: Taco, beef
  sr28: '21082'
  synonyms: [taco, tacos]
  portions: { taco: 69 }
  illustration: taco
- id: taco-chicken
  name: Taco, chicken
  sr28: '21487'
  portions: { taco: 98 }
  illustration: taco
- id: quesadilla-cheese
  name: Quesadilla, cheese
  sr28: '36052'
  synonyms: [quesadilla]
  portions: { quesadilla: 194, wedge: 49 }
  illustration: taco
- id: quesadilla-chicken
  name: Quesadilla, chicken
  sr28: '21488'
  portions: { quesadilla: 180, wedge: 45 }
  illustration: taco
- id: enchilada-cheese
  name: Enchilada, cheese
  sr28: '36050'
  portions: { enchilada: 122 }
  illustration: burrito
- id: nachos-with-cheese
  name: Nachos with cheese
  sr28: '21078'
  synonyms: [nachos]
  portions: { serving: 80, plate: 220 }
  illustration: taco
- id: tamale-pork
  name: Tamale, pork
  sr28: '36412'
  synonyms: [tamales, tamal]
  portions: { tamale: 142 }
  illustration: tamale
- id: empanada-beef
  name: Empanada, beef
  sr28: '36403'
  synonyms: [empanada]
  portions: { empanada: 89 }
  illustration: dumpling
- id: pupusa-cheese
  name: Pupusa, cheese
  sr28: '36409'
  synonyms: [pupusas]
  portions: { pupusa: 117 }
  illustration: flatbread
- id: mexican-rice
  name: Mexican rice
  sr28: '36417'
  synonyms: [spanish rice, arroz rojo]
  portions: { cup: 116 }
  illustration: cooked_rice
- id: rice-and-beans
  name: Rice and beans
  sr28: '36406'
  synonyms: [arroz con habichuelas]
  portions: { cup: 146, plate: 300 }
  illustration: cooked_rice
- id: arroz-con-pollo
  name: Arroz con pollo
  sr28: '36401'
  synonyms: [chicken and rice]
  portions: { plate: 300, cup: 141 }
  illustration: cooked_rice
- id: lasagna
  name: Lasagna
  sr28: '36041'
  synonyms: [lasagne, beef lasagna]
  portions: { piece: 300, cup: 250 }
  illustration: spaghetti
- id: vegetable-lasagna
  name: Vegetable lasagna
  sr28: '22956'
  synonyms: [veggie lasagne]
  portions: { piece: 250 }
  illustration: spaghetti
- id: spaghetti-bolognese
  name: Spaghetti bolognese
  sr28: '36630'
  synonyms: [spaghetti with meat sauce, spag bol, pasta bolognese]
  portions: { plate: 400, cup: 250 }
  illustration: spaghetti
- id: spaghetti-and-meatballs
  name: Spaghetti and meatballs
  sr28: '36038'
  portions: { plate: 400, cup: 250 }
  illustration: spaghetti
- id: pasta-with-tomato-sauce
  name: Pasta with tomato sauce
  sr28: '36046'
  synonyms: [spaghetti pomodoro, pasta marinara]
  portions: { plate: 380, cup: 250 }
  illustration: spaghetti
- id: macaroni-and-cheese
  name: Macaroni and cheese
  sr28: '36017'
  synonyms: [mac and cheese, mac n cheese, macaroni cheese]
  portions: { cup: 200, bowl: 300 }
  illustration: spaghetti
- id: ravioli-cheese
  name: Ravioli, cheese
  sr28: '36055'
  synonyms: [ravioli]
  portions: { plate: 300, piece: 35 }
  illustration: spaghetti
- id: chicken-parmesan
  name: Chicken parmesan
  sr28: '36059'
  synonyms: [chicken parmigiana, chicken parm]
  portions: { piece: 250 }
  illustration: poultry_leg
- id: fried-rice
  name: Fried rice
  sr28: '36602'
  synonyms: [egg fried rice, vegetable fried rice, 炒饭, チャーハン, 볶음밥]
  portions: { cup: 137, plate: 300 }
  illustration: cooked_rice
- id: vegetable-lo-mein
  name: Vegetable lo mein
  sr28: '36625'
  synonyms: [lo mein, hakka noodles]
  portions: { plate: 300, cup: 136 }
  illustration: takeout_box
- id: kung-pao-chicken
  name: Kung pao chicken
  sr28: '36619'
  synonyms: [gong bao chicken, 宫保鸡丁]
  portions: { serving: 250, cup: 162 }
  illustration: takeout_box
- id: general-tsos-chicken
  name: General Tso's chicken
  sr28: '36618'
  portions: { serving: 220, cup: 146 }
  illustration: takeout_box
- id: orange-chicken
  name: Orange chicken
  sr28: '36629'
  portions: { serving: 220, cup: 146 }
  illustration: takeout_box
- id: sweet-and-sour-chicken
  name: Sweet and sour chicken
  sr28: '36621'
  portions: { serving: 220, cup: 150 }
  illustration: takeout_box
- id: sweet-and-sour-pork
  name: Sweet and sour pork
  sr28: '36622'
  synonyms: [gu lao rou]
  portions: { serving: 220, cup: 150 }
  illustration: takeout_box
- id: chicken-stir-fry
  name: Chicken stir-fry
  sr28: '36626'
  synonyms: [stir fry, chicken and vegetables]
  portions: { serving: 300, cup: 153 }
  illustration: takeout_box
- id: beef-stir-fry
  name: Beef stir-fry
  sr28: '36603'
  synonyms: [beef and broccoli, beef and vegetables, mongolian beef]
  portions: { serving: 300, cup: 160 }
  illustration: takeout_box
- id: egg-roll
  name: Egg roll
  sr28: '36601'
  synonyms: [spring roll, fried spring roll]
  portions: { roll: 89, small roll: 30 }
  illustration: takeout_box
- id: chili-con-carne
  name: Chili con carne
  sr28: '36037'
  synonyms: [chili, chilli con carne]
  portions: { bowl: 350, cup: 250 }
  illustration: pot_of_food
- id: chicken-pot-pie
  name: Chicken pot pie
  sr28: '22906'
  synonyms: [chicken pie]
  portions: { pie: 302 }
  illustration: pie
- id: chicken-noodle-soup
  name: Chicken noodle soup
  sr28: '06419'
  synonyms: [chicken soup, soup]
  portions: { bowl: 350, cup: 248 }
  illustration: bowl_with_spoon
- id: tomato-soup
  name: Tomato soup
  sr28: '06559'
  portions: { bowl: 350, cup: 248 }
  illustration: bowl_with_spoon
- id: vegetable-soup
  name: Vegetable soup
  sr28: '06067'
  portions: { bowl: 350, cup: 245 }
  illustration: bowl_with_spoon
- id: minestrone
  name: Minestrone
  sr28: '06039'
  portions: { bowl: 350, cup: 240 }
  illustration: bowl_with_spoon
- id: mushroom-soup
  name: Mushroom soup
  sr28: '06443'
  synonyms: [cream of mushroom soup]
  portions: { bowl: 350, cup: 248 }
  illustration: bowl_with_spoon
- id: split-pea-soup
  name: Split pea soup
  sr28: '06050'
  synonyms: [pea and ham soup]
  portions: { bowl: 350, cup: 240 }
  illustration: bowl_with_spoon
- id: clam-chowder
  name: Clam chowder
  sr28: '27042'
  portions: { bowl: 350, cup: 254 }
  illustration: bowl_with_spoon
- id: black-bean-soup
  name: Black bean soup
  sr28: '36413'
  portions: { bowl: 350, cup: 246 }
  illustration: bowl_with_spoon
- id: wonton-soup
  name: Wonton soup
  sr28: '27002'
  synonyms: [馄饨]
  portions: { bowl: 350, cup: 223 }
  illustration: bowl_with_spoon
- id: hot-and-sour-soup
  name: Hot and sour soup
  sr28: '27001'
  portions: { bowl: 350, cup: 233 }
  illustration: bowl_with_spoon
- id: egg-drop-soup
  name: Egg drop soup
  sr28: '27000'
  portions: { bowl: 350, cup: 241 }
  illustration: bowl_with_spoon
- id: chicken-broth
  name: Chicken broth
  sr28: '06194'
  synonyms: [chicken stock, broth]
  portions: { cup: 249 }
  illustration: bowl_with_spoon
- id: coleslaw
  name: Coleslaw
  sr28: '21127'
  synonyms: [slaw]
  portions: { serving: 100, cup: 191, tbsp: 15 }
  illustration: green_salad
- id: potato-salad
  name: Potato salad
  sr28: '11414'
  portions: { serving: 125, cup: 250 }
  illustration: green_salad
- id: tuna-salad
  name: Tuna salad
  sr28: '15128'
  synonyms: [tuna mayo]
  portions: { serving: 100, cup: 205 }
  illustration: green_salad
- id: potato-gratin
  name: Potato gratin
  sr28: '11373'
  synonyms: [dauphinoise potatoes, potatoes au gratin]
  portions: { serving: 160, cup: 245 }
  illustration: potato
- id: stuffing
  name: Stuffing
  sr28: '18082'
  portions: { serving: 100, cup: 200 }
  illustration: bread
- id: mozzarella-sticks
  name: Mozzarella sticks
  sr28: '36012'
  portions: { stick: 31 }
  illustration: cheese_wedge
- id: crab-cake
  name: Crab cake
  sr28: '15142'
  portions: { cake: 60 }
  illustration: crab
- id: yogurt-parfait
  name: Yogurt parfait
  sr28: '21463'
  synonyms: [yogurt with granola]
  portions: { pot: 149 }
  illustration: bowl_with_spoon
- id: bacon-cheeseburger
  name: Bacon cheeseburger
  sr28: '21097'
  synonyms: [bacon burger]
  portions: { burger: 211 }
  illustration: hamburger
- id: double-cheeseburger
  name: Double cheeseburger
  sr28: '21395'
  synonyms: [double burger]
  portions: { burger: 155 }
  illustration: hamburger
- id: fish-sandwich
  name: Fish sandwich
  sr28: '21106'
  synonyms: [filet-o-fish, fish burger]
  portions: { sandwich: 134 }
  illustration: hamburger
- id: sausage-and-egg-muffin
  name: Sausage and egg muffin
  sr28: '21022'
  synonyms: [sausage mcmuffin]
  portions: { sandwich: 165 }
  illustration: sandwich
- id: tuna-sub
  name: Tuna sub
  sr28: '21126'
  portions: { 6-inch: 237, footlong: 474 }
  illustration: sandwich
- id: taquito-chicken
  name: Taquito, chicken
  sr28: '32006'
  synonyms: [taquitos, flautas, tacos dorados]
  portions: { piece: 42 }
  illustration: taco
- id: burrito-bean
  name: Burrito, bean
  sr28: '21060'
  portions: { burrito: 190 }
  illustration: burrito
