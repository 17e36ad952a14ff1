dishes:
  - id: paneer
    name: Paneer
    synonyms: [indian cottage cheese, panir, chhena, पनीर]
    portions: { serving: 50, cube: 12, cup: 140 }
    illustration: cheese_wedge
    cookedWeightG: 100
    ingredients: { unsalted_curd: 72, whole_milk: 28 }
  - id: halloumi
    name: Halloumi
    synonyms: [haloumi, hellim]
    portions: { serving: 60, slice: 25 }
    illustration: cheese_wedge
    cookedWeightG: 100
    ingredients: { queso_blanco: 104, salt: 1 }
  - id: labneh
    name: Labneh
    synonyms: [labne, لبنة]
    portions: { tbsp: 15, serving: 50 }
    illustration: bowl_with_spoon
    cookedWeightG: 100
    ingredients: { strained_yogurt: 115, cream: 12, salt: 0.5 }
  - id: burrata
    name: Burrata
    portions: { ball: 125, half: 62 }
    illustration: cheese_wedge
    cookedWeightG: 100
    ingredients: { whole_mozzarella: 55, cream: 25, whole_milk: 20 }
  - id: mascarpone
    name: Mascarpone
    portions: { tbsp: 15, cup: 240 }
    illustration: cheese_wedge
    cookedWeightG: 100
    ingredients: { cream: 125 }
  - id: quark
    name: Quark
    synonyms: [tvorog, fromage blanc, творог]
    portions: { pot: 150, tbsp: 15, cup: 240 }
    illustration: bowl_with_spoon
    cookedWeightG: 100
    ingredients: { greek_yogurt: 115 }
  - id: creme-fraiche
    name: Crème fraîche
    portions: { tbsp: 15, cup: 240 }
    illustration: glass_of_milk
    cookedWeightG: 100
    ingredients: { cream: 75, sour_cream: 25 }
