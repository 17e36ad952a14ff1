- id: beer
  name: Beer
  sr28: '14003'
  synonyms: [lager, cerveza, ale, stout, guinness, heineken, budweiser, corona, pilsner, pale ale]
  portions: { can: 356, bottle: 356, pint: 475, UK pint: 570, cup: 237 }
  illustration: beer_mug
- id: red-wine
  name: Red wine
  sr28: '14096'
  synonyms: [wine, vino tinto, merlot, cabernet]
  portions: { glass: 147, large glass: 248, bottle: 745, cup: 235 }
  illustration: wine_glass
- id: white-wine
  name: White wine
  sr28: '14106'
  synonyms: [vino blanco, chardonnay, sauvignon blanc]
  portions: { glass: 147, large glass: 248, bottle: 745, cup: 235 }
  illustration: wine_glass
- id: light-beer
  name: Light beer
  sr28: '14006'
  synonyms: [bud light, coors light]
  portions: { can: 354, bottle: 354, pint: 473, cup: 236 }
  illustration: beer_mug
- id: strong-beer
  name: Strong beer
  sr28: '14251'
  synonyms: [ipa, craft beer]
  portions: { can: 356, pint: 475, cup: 237 }
  illustration: beer_mug
- id: rose-wine
  name: Rosé wine
  sr28: '14253'
  synonyms: [rosé]
  portions: { glass: 150, bottle: 750, cup: 240 }
  illustration: wine_glass
- id: sparkling-wine
  name: Sparkling wine
  sr28: '14106'
  synonyms: [prosecco, champagne, cava]
  portions: { flute: 125, bottle: 745, glass: 125, cup: 235 }
  illustration: bottle_with_popping_cork
- id: dessert-wine
  name: Dessert wine
  sr28: '14057'
  synonyms: [port, sweet sherry]
  portions: { glass: 60, cup: 236 }
  illustration: wine_glass
- id: vodka
  name: Vodka
  sr28: '14051'
  portions: { shot: 42, UK measure: 23, glass: 42, cup: 222 }
  illustration: tumbler_glass
- id: whiskey
  name: Whiskey
  sr28: '14550'
  synonyms: [whisky, bourbon, scotch]
  portions: { shot: 42, UK measure: 23, glass: 42, cup: 222 }
  illustration: tumbler_glass
- id: gin
  name: Gin
  sr28: '14037'
  portions: { shot: 42, UK measure: 23, glass: 42, cup: 222 }
  illustration: tumbler_glass
- id: rum
  name: Rum
  sr28: '14050'
  synonyms: [ron]
  portions: { shot: 42, UK measure: 23, glass: 42, cup: 222 }
  illustration: tumbler_glass
- id: tequila
  name: Tequila
  sr28: '14037'
  synonyms: [mezcal]
  portions: { shot: 42, UK measure: 23, glass: 42, cup: 222 }
  illustration: tumbler_glass
- id: brandy
  name: Brandy
  sr28: '14037'
  synonyms: [cognac]
  portions: { shot: 42, UK measure: 23, glass: 42, cup: 222 }
  illustration: tumbler_glass
- id: sake
  name: Sake
  sr28: '43479'
  synonyms: [rice wine]
  portions: { small cup: 45, flask: 180, glass: 90, cup: 233 }
  illustration: sake
- id: cream-liqueur
  name: Cream liqueur
  sr28: '14415'
  synonyms: [irish cream, baileys]
  portions: { shot: 47, glass: 47, cup: 249 }
  illustration: tumbler_glass
- id: pina-colada
  name: Piña colada
  sr28: '14017'
  portions: { glass: 200, cup: 251 }
  illustration: tropical_drink
- id: daiquiri
  name: Daiquiri
  sr28: '14010'
  portions: { glass: 120, cup: 242 }
  illustration: cocktail_glass
