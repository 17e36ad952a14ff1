dishes:
  - id: latte
    name: Latte
    synonyms: [caffè latte, café latte, café con leche, café au lait, skinny latte]
    portions: { medium: 360, small: 240, large: 480, cup: 243 }
    illustration: hot_beverage
    cookedWeightG: 360
    ingredients: { espresso: 60, milk: 300 }
  - id: cappuccino
    name: Cappuccino
    portions: { regular: 190, large: 300, cup: 243 }
    illustration: hot_beverage
    cookedWeightG: 190
    ingredients: { espresso: 40, whole_milk: 150 }
  - id: coffee-with-milk
    name: Coffee with milk
    synonyms: [white coffee, milk coffee]
    portions: { cup: 240, mug: 350 }
    illustration: hot_beverage
    cookedWeightG: 240
    ingredients: { coffee: 205, whole_milk: 35 }
  - id: coffee-with-milk-and-sugar
    name: Coffee with milk and sugar
    synonyms: [south indian filter coffee, kaapi]
    portions: { cup: 240, mug: 350 }
    illustration: hot_beverage
    cookedWeightG: 240
    ingredients: { coffee: 172, whole_milk: 60, sugar: 8 }
  - id: tea-with-milk
    name: Tea with milk
    synonyms: [milk tea, english breakfast tea]
    portions: { cup: 240, mug: 350 }
    illustration: teacup
    cookedWeightG: 240
    ingredients: { tea: 210, milk: 30 }
  - id: masala-chai
    name: Masala chai
    synonyms: [chai, chai tea, karak, indian tea, चाय]
    portions: { teacup: 150, cup: 243, mug: 300 }
    illustration: teacup
    cookedWeightG: 150
    ingredients: { tea: 75, whole_milk: 70, sugar: 8, cardamom: 0.2 }
  - id: flat-white
    name: Flat white
    portions: { regular: 180, cup: 243 }
    illustration: hot_beverage
    cookedWeightG: 180
    ingredients: { espresso: 50, whole_milk: 130 }
  - id: cortado
    name: Cortado
    synonyms: [macchiato, piccolo]
    portions: { glass: 100, cup: 240 }
    illustration: hot_beverage
    cookedWeightG: 100
    ingredients: { espresso: 50, whole_milk: 50 }
  - id: mocha
    name: Mocha
    synonyms: [caffè mocha]
    portions: { medium: 360, small: 240, large: 480, cup: 248 }
    illustration: hot_beverage
    cookedWeightG: 360
    ingredients: { espresso: 60, milk: 265, chocolate_syrup: 35 }
  - id: iced-latte
    name: Iced latte
    portions: { medium: 300, large: 420, cup: 243 }
    illustration: cup_with_straw
    cookedWeightG: 300
    ingredients: { espresso: 60, milk: 220, water: 20 }
  - id: oat-milk-latte
    name: Oat milk latte
    synonyms: [oat latte]
    portions: { medium: 360, small: 240, large: 480, cup: 243 }
    illustration: hot_beverage
    cookedWeightG: 360
    ingredients: { espresso: 60, oats: 28, oil: 4.5, water: 270 }
  - id: vanilla-latte
    name: Vanilla latte
    synonyms: [caramel latte, caramel macchiato, pumpkin spice latte]
    portions: { medium: 360, small: 240, large: 480, cup: 248 }
    illustration: hot_beverage
    cookedWeightG: 360
    ingredients: { espresso: 55, milk: 275, sugar: 18, vanilla: 1 }
  - id: chai-latte
    name: Chai latte
    portions: { medium: 360, small: 240, large: 480, cup: 248 }
    illustration: teacup
    cookedWeightG: 360
    ingredients: { tea: 150, milk: 185, sugar: 25, cinnamon: 0.3 }
  - id: matcha-latte
    name: Matcha latte
    synonyms: [matcha]
    portions: { medium: 360, small: 240, large: 480, cup: 245 }
    illustration: teacup
    cookedWeightG: 360
    ingredients: { green_tea: 60, milk: 288, sugar: 12 }
  - id: blended-iced-coffee
    name: Blended iced coffee
    synonyms: [frappé, frappuccino]
    portions: { medium: 400, large: 550, cup: 230 }
    illustration: cup_with_straw
    cookedWeightG: 400
    ingredients: { espresso: 45, whole_milk: 150, sugar: 42, cream: 15, water: 150 }
  - id: vietnamese-iced-coffee
    name: Vietnamese iced coffee
    synonyms: [cà phê sữa đá]
    portions: { glass: 200, cup: 245 }
    illustration: cup_with_straw
    cookedWeightG: 200
    ingredients: { espresso: 70, condensed_milk: 38, water: 90 }
  - id: bubble-tea
    name: Bubble tea
    synonyms: [boba, pearl milk tea, 奶茶]
    portions: { medium: 480, large: 680, cup: 250 }
    illustration: bubble_tea
    cookedWeightG: 480
    ingredients: { tea: 260, whole_milk: 100, tapioca: 35, sugar: 32, water: 55 }
  - id: thai-iced-tea
    name: Thai iced tea
    synonyms: [teh tarik, cha yen]
    portions: { glass: 300, cup: 248 }
    illustration: cup_with_straw
    cookedWeightG: 300
    ingredients: { tea: 215, condensed_milk: 38, evaporated_milk: 32, sugar: 12 }
  - id: oat-milk
    name: Oat milk
    synonyms: [oat drink]
    portions: { cup: 245, glass: 250, splash: 30 }
    illustration: glass_of_milk
    cookedWeightG: 245
    ingredients: { oats: 23, oil: 3.6, salt: 0.2, water: 220 }
  - id: protein-shake
    name: Protein shake
    synonyms: [whey shake, premier protein, protein smoothie]
    portions: { shake: 330, cup: 245 }
    illustration: cup_with_straw
    cookedWeightG: 330
    ingredients: { whey_protein: 32, milk: 298 }
  - id: protein-shake-with-water
    name: Protein shake with water
    portions: { shake: 330, cup: 243 }
    illustration: cup_with_straw
    cookedWeightG: 330
    ingredients: { whey_protein: 32, water: 300 }
  - id: green-smoothie
    name: Green smoothie
    portions: { glass: 350, cup: 245 }
    illustration: cup_with_straw
    cookedWeightG: 350
    ingredients: { banana: 100, spinach: 35, mango: 70, almond_milk: 145 }
  - id: berry-smoothie
    name: Berry smoothie
    portions: { glass: 350, cup: 245 }
    illustration: cup_with_straw
    cookedWeightG: 350
    ingredients: { strawberries: 80, blueberries: 60, banana: 60, yogurt: 70, milk: 80 }
  - id: mango-lassi
    name: Mango lassi
    portions: { glass: 270, cup: 250 }
    illustration: mango
    cookedWeightG: 270
    ingredients: { yogurt: 140, mango: 90, sugar: 14, water: 25 }
  - id: sweet-lassi
    name: Sweet lassi
    synonyms: [lassi, लस्सी]
    portions: { glass: 260, cup: 250 }
    illustration: glass_of_milk
    cookedWeightG: 260
    ingredients: { yogurt: 185, sugar: 20, water: 55 }
  - id: chaas
    name: Chaas
    synonyms: [ayran, salted lassi, doogh, mattha, laban, छाछ]
    portions: { glass: 250, cup: 243 }
    illustration: glass_of_milk
    cookedWeightG: 250
    ingredients: { yogurt: 95, salt: 1, water: 155 }
  - id: turmeric-milk
    name: Turmeric milk
    synonyms: [haldi doodh, golden milk]
    portions: { cup: 245 }
    illustration: glass_of_milk
    cookedWeightG: 245
    ingredients: { whole_milk: 238, turmeric: 1.5, honey: 7 }
  - id: nimbu-pani
    name: Nimbu pani
    synonyms: [shikanji, fresh lime soda, limeade]
    portions: { glass: 250, cup: 245 }
    illustration: lemon
    cookedWeightG: 250
    ingredients: { lime_juice: 22, sugar: 16, water: 210 }
  - id: agua-fresca
    name: Agua fresca
    portions: { glass: 300, cup: 243 }
    illustration: watermelon
    cookedWeightG: 300
    ingredients: { watermelon: 140, sugar: 13, lime_juice: 6, water: 140 }
  - id: zobo
    name: Zobo
    synonyms: [bissap, sobolo, agua de jamaica]
    portions: { glass: 260, cup: 245 }
    illustration: cup_with_straw
    cookedWeightG: 260
    ingredients: { hibiscus_tea: 238, sugar: 21, ginger: 1 }
  - id: atole
    name: Atole
    synonyms: [champurrado]
    portions: { cup: 250 }
    illustration: hot_beverage
    cookedWeightG: 250
    ingredients: { masa: 18, whole_milk: 130, brown_sugar: 17, water: 85 }
  - id: margarita
    name: Margarita
    portions: { glass: 130, cup: 240 }
    illustration: cocktail_glass
    cookedWeightG: 130
    ingredients: { spirit: 62, lime_juice: 25, sugar: 10, water: 35 }
  - id: mojito
    name: Mojito
    synonyms: [caipirinha]
    portions: { glass: 220, cup: 240 }
    illustration: tropical_drink
    cookedWeightG: 220
    ingredients: { spirit: 47, lime_juice: 25, sugar: 13, mint: 2, water: 135 }
  - id: gin-and-tonic
    name: Gin and tonic
    synonyms: [g&t]
    portions: { glass: 200, cup: 238 }
    illustration: tumbler_glass
    cookedWeightG: 200
    ingredients: { spirit: 45, tonic_water: 155 }
  - id: rum-and-cola
    name: Rum and cola
    synonyms: [cuba libre, rum and coke]
    portions: { glass: 200, cup: 240 }
    illustration: tumbler_glass
    cookedWeightG: 200
    ingredients: { spirit: 45, cola: 155 }
  - id: sangria
    name: Sangria
    portions: { glass: 200, cup: 240 }
    illustration: wine_glass
    cookedWeightG: 200
    ingredients: { red_wine: 130, orange_juice: 40, sugar: 8, spirit: 7, water: 15 }
  - id: spritz
    name: Spritz
    synonyms: [aperol spritz]
    portions: { glass: 180, cup: 240 }
    illustration: wine_glass
    cookedWeightG: 180
    ingredients: { white_wine: 90, spirit: 16, sugar: 14, water: 60 }
  - id: coffee-with-cream
    name: Coffee with cream
    synonyms: [coffee with creamer, coffee with half and half]
    portions: { cup: 250, mug: 330 }
    illustration: hot_beverage
    cookedWeightG: 250
    ingredients: { coffee: 225, cream: 8, whole_milk: 17 }
  - id: coffee-with-sugar
    name: Coffee with sugar
    synonyms: [sweet black coffee]
    portions: { cup: 245, mug: 325 }
    illustration: hot_beverage
    cookedWeightG: 245
    ingredients: { coffee: 237, sugar: 8 }
  - id: almond-milk-latte
    name: Almond milk latte
    synonyms: [almond latte]
    portions: { medium: 360, cup: 240 }
    illustration: hot_beverage
    cookedWeightG: 360
    ingredients: { espresso: 60, almond_milk: 300 }
  - id: kopi
    name: Kopi
    synonyms: [coffee with condensed milk]
    portions: { cup: 200 }
    illustration: hot_beverage
    cookedWeightG: 200
    ingredients: { coffee: 170, condensed_milk: 30 }
  - id: sugarcane-juice
    name: Sugarcane juice
    synonyms: [ganne ka ras]
    portions: { glass: 250, cup: 250 }
    illustration: cup_with_straw
    cookedWeightG: 250
    ingredients: { water: 210, sugar: 38, lime_juice: 2 }
  - id: probiotic-milk-drink
    name: Probiotic milk drink
    synonyms: [yakult]
    portions: { bottle: 70, cup: 255 }
    illustration: glass_of_milk
    cookedWeightG: 100
    ingredients: { water: 82, sugar: 14, milk_powder: 4 }
  - id: hard-seltzer
    name: Hard seltzer
    synonyms: [white claw]
    portions: { can: 355, cup: 237 }
    illustration: cocktail_glass
    cookedWeightG: 355
    ingredients: { water: 311, spirit: 42, sugar: 2 }
  - id: soju
    name: Soju
    portions: { shot: 50, bottle: 355, cup: 234 }
    illustration: sake
    cookedWeightG: 100
    ingredients: { spirit: 42, water: 58 }
  - id: espresso-martini
    name: Espresso martini
    portions: { glass: 120 }
    illustration: cocktail_glass
    cookedWeightG: 120
    ingredients: { spirit: 55, espresso: 32, sugar: 14, water: 19 }
  - id: negroni
    name: Negroni
    portions: { glass: 90 }
    illustration: tumbler_glass
    cookedWeightG: 90
    ingredients: { spirit: 62, sugar: 11, water: 17 }
  - id: paloma
    name: Paloma
    portions: { glass: 240 }
    illustration: tropical_drink
    cookedWeightG: 240
    ingredients: { spirit: 50, lime_juice: 15, sugar: 16, water: 159 }
  - id: badam-milk
    name: Badam milk
    synonyms: [almond saffron milk]
    portions: { glass: 220, cup: 245 }
    illustration: glass_of_milk
    cookedWeightG: 220
    ingredients: { whole_milk: 210, almonds: 12, sugar: 14 }
