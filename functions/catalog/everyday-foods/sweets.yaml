- id: milk-chocolate
  name: Milk chocolate
  sr28: '19120'
  synonyms: [chocolate, chocolate bar, dairy milk, cadbury, hershey's]
  portions: { bar: 44, square: 6 }
  illustration: chocolate_bar
- id: dark-chocolate
  name: Dark chocolate
  sr28: '19904'
  synonyms: ['70% chocolate']
  portions: { square: 10, bar: 100 }
  illustration: chocolate_bar
- id: ice-cream-vanilla
  name: Ice cream, vanilla
  sr28: '19095'
  synonyms: [ice cream, helado]
  portions: { scoop: 66, cup: 132 }
  illustration: ice_cream
- id: chocolate-chip-cookie
  name: Chocolate chip cookie
  sr28: '18159'
  synonyms: [cookie, cookies, galleta]
  portions: { medium: 13, large: 40 }
  illustration: cookie
- id: chocolate-cake
  name: Chocolate cake
  sr28: '18096'
  synonyms: [cake, pastel de chocolate]
  portions: { slice: 95 }
  illustration: shortcake
- id: white-chocolate
  name: White chocolate
  sr28: '19087'
  portions: { square: 6, bar: 44 }
  illustration: chocolate_bar
- id: chocolate-caramel-peanut-bar
  name: Chocolate caramel peanut bar
  sr28: '19155'
  synonyms: [candy bar, snickers]
  portions: { bar: 52, fun size: 15 }
  illustration: chocolate_bar
- id: chocolate-wafer-bar
  name: Chocolate wafer bar
  sr28: '19109'
  synonyms: [kit kat]
  portions: { bar: 42, finger: 10.5 }
  illustration: chocolate_bar
- id: candy-coated-chocolates
  name: Candy-coated chocolates
  sr28: '19141'
  synonyms: [M&M's]
  portions: { bag: 48, handful: 30, piece: 0.9 }
  illustration: candy
- id: ice-cream-chocolate
  name: Ice cream, chocolate
  sr28: '19270'
  portions: { scoop: 66, cup: 132 }
  illustration: ice_cream
- id: ice-cream-strawberry
  name: Ice cream, strawberry
  sr28: '19271'
  portions: { scoop: 66, cup: 132 }
  illustration: ice_cream
- id: soft-serve-cone
  name: Soft serve cone
  sr28: '21028'
  synonyms: [ice cream cone]
  portions: { cone: 120 }
  illustration: soft_ice_cream
- id: ice-cream-bar
  name: Ice cream bar
  sr28: '01237'
  synonyms: [choc ice, magnum]
  portions: { bar: 50 }
  illustration: ice_cream
- id: frozen-yogurt
  name: Frozen yogurt
  sr28: '42187'
  synonyms: [froyo]
  portions: { cup: 174, scoop: 70 }
  illustration: ice_cream
- id: ice-pop
  name: Ice pop
  sr28: '19283'
  synonyms: [popsicle, ice lolly, paleta]
  portions: { pop: 52 }
  illustration: shaved_ice
- id: sherbet
  name: Sherbet
  sr28: '19097'
  synonyms: [sorbet]
  portions: { scoop: 74, cup: 148 }
  illustration: ice_cream
- id: tea-biscuit
  name: Tea biscuit
  sr28: '28351'
  synonyms: [biscuit, biscuits, marie biscuit, rich tea, parle-g, glucose biscuit]
  portions: { biscuit: 6 }
  illustration: cookie
- id: chocolate-sandwich-cookie
  name: Chocolate sandwich cookie
  sr28: '18166'
  synonyms: [oreo]
  portions: { cookie: 12 }
  illustration: cookie
- id: oatmeal-cookie
  name: Oatmeal cookie
  sr28: '18178'
  synonyms: [oat biscuit, anzac biscuit]
  portions: { cookie: 18 }
  illustration: cookie
- id: shortbread
  name: Shortbread
  sr28: '18192'
  portions: { piece: 15 }
  illustration: cookie
- id: graham-crackers
  name: Graham crackers
  sr28: '18173'
  portions: { sheet: 14 }
  illustration: cookie
- id: brownie
  name: Brownie
  sr28: '18151'
  portions: { piece: 56 }
  illustration: chocolate_bar
- id: vanilla-cake
  name: Vanilla cake
  sr28: '18141'
  synonyms: [birthday cake, frosted cake, victoria sponge]
  portions: { slice: 67 }
  illustration: birthday_cake
- id: sponge-cake
  name: Sponge cake
  sr28: '18133'
  synonyms: [bizcocho]
  portions: { slice: 38 }
  illustration: shortcake
- id: pound-cake
  name: Pound cake
  sr28: '18120'
  synonyms: [madeira cake, butter cake]
  portions: { slice: 61 }
  illustration: shortcake
- id: cheesecake
  name: Cheesecake
  sr28: '18147'
  portions: { slice: 100 }
  illustration: shortcake
- id: fruitcake
  name: Fruitcake
  sr28: '18110'
  synonyms: [christmas cake]
  portions: { slice: 43 }
  illustration: shortcake
- id: banana-bread
  name: Banana bread
  sr28: '18019'
  portions: { slice: 60 }
  illustration: bread
- id: blueberry-muffin
  name: Blueberry muffin
  sr28: '18274'
  synonyms: [muffin]
  portions: { medium: 113, small: 66, mini: 17 }
  illustration: cupcake
- id: doughnut-glazed
  name: Doughnut, glazed
  sr28: '18255'
  synonyms: [donut, doughnut, dona]
  portions: { medium: 60 }
  illustration: doughnut
- id: doughnut-jam
  name: Doughnut, jam
  sr28: '18256'
  synonyms: [jelly donut, berliner]
  portions: { medium: 85 }
  illustration: doughnut
- id: cinnamon-roll
  name: Cinnamon roll
  sr28: '18964'
  synonyms: [cinnamon bun]
  portions: { roll: 65, large: 120 }
  illustration: croissant
- id: danish-pastry
  name: Danish pastry
  sr28: '18246'
  synonyms: [pastry]
  portions: { pastry: 71 }
  illustration: croissant
- id: eclair
  name: Éclair
  sr28: '18969'
  synonyms: [cream puff, profiterole]
  portions: { éclair: 100, puff: 25 }
  illustration: croissant
- id: pan-dulce
  name: Pan dulce
  sr28: '18955'
  synonyms: [concha, sweet bun]
  portions: { piece: 63 }
  illustration: bread
- id: apple-pie
  name: Apple pie
  sr28: '18301'
  synonyms: [pie]
  portions: { slice: 125 }
  illustration: pie
- id: pumpkin-pie
  name: Pumpkin pie
  sr28: '18326'
  portions: { slice: 133 }
  illustration: pie
- id: pecan-pie
  name: Pecan pie
  sr28: '18324'
  portions: { slice: 133 }
  illustration: pie
- id: apple-crumble
  name: Apple crumble
  sr28: '19186'
  synonyms: [apple crisp]
  portions: { serving: 141 }
  illustration: pie
- id: chocolate-pudding
  name: Chocolate pudding
  sr28: '19183'
  synonyms: [pudding]
  portions: { pot: 108 }
  illustration: custard
- id: rice-pudding
  name: Rice pudding
  sr28: '19193'
  synonyms: [arroz con leche]
  portions: { pot: 113, cup: 250 }
  illustration: custard
- id: flan
  name: Flan
  sr28: '19094'
  synonyms: [crème caramel, caramel custard]
  portions: { serving: 153 }
  illustration: custard
- id: custard
  name: Custard
  sr28: '19207'
  synonyms: [vanilla pudding]
  portions: { serving: 140, cup: 280 }
  illustration: custard
- id: chocolate-mousse
  name: Chocolate mousse
  sr28: '19182'
  portions: { pot: 100 }
  illustration: custard
- id: gelatin-dessert
  name: Gelatin dessert
  sr28: '19173'
  synonyms: [jello, jelly dessert]
  portions: { serving: 135, cup: 270 }
  illustration: custard
- id: gummy-candy
  name: Gummy candy
  sr28: '19106'
  synonyms: [candy, sweets, gummy bears, wine gums, haribo]
  portions: { handful: 30, piece: 3.6 }
  illustration: candy
- id: hard-candy
  name: Hard candy
  sr28: '19107'
  synonyms: [boiled sweets, lollipop]
  portions: { piece: 6 }
  illustration: candy
- id: marshmallows
  name: Marshmallows
  sr28: '19116'
  portions: { piece: 7, cup: 50 }
  illustration: candy
- id: fudge
  name: Fudge
  sr28: '19100'
  portions: { piece: 17 }
  illustration: candy
- id: halva
  name: Halva
  sr28: '19117'
  synonyms: [halvah, sesame halva]
  portions: { piece: 28 }
  illustration: candy
- id: chocolate-caramel-biscuit-bar
  name: Chocolate caramel biscuit bar
  sr28: '19160'
  synonyms: [twix]
  portions: { bar: 50, finger: 25 }
  illustration: chocolate_bar
- id: chocolate-nougat-bar
  name: Chocolate nougat bar
  sr28: '19135'
  synonyms: [mars bar, milky way]
  portions: { bar: 52, fun size: 17 }
  illustration: chocolate_bar
- id: peanut-butter-cup
  name: Peanut butter cup
  sr28: '19150'
  synonyms: [reese's]
  portions: { piece: 21 }
  illustration: chocolate_bar
- id: vanilla-sandwich-cookie
  name: Vanilla sandwich cookie
  sr28: '18210'
  synonyms: [custard cream, golden oreo, cream biscuit]
  portions: { cookie: 12 }
  illustration: cookie
- id: ginger-biscuit
  name: Ginger biscuit
  sr28: '18172'
  synonyms: [gingersnap, ginger nut]
  portions: { biscuit: 10 }
  illustration: cookie
- id: wafer-cookie
  name: Wafer cookie
  sr28: '18209'
  synonyms: [wafer, wafer biscuit]
  portions: { cookie: 12 }
  illustration: cookie
- id: chewing-gum-sugar-free
  name: Chewing gum, sugar-free
  sr28: '43060'
  synonyms: [gum, chewing gum]
  portions: { piece: 2 }
  illustration: candy
- id: sugar-cookie
  name: Sugar cookie
  sr28: '18204'
  portions: { cookie: 17 }
  illustration: cookie
