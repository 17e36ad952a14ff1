# Model-written sample posts, newest first. `member` is the member test login.
- title: Weeknight shakshuka
  author: Noor
  cuisine: middle_eastern
  illustration: shallow_pan_of_food
  minutes: 25
  servings: 2
  slots: [breakfast, dinner]
  likeCount: 48
  ingredients:
    {
      egg: 200,
      canned_tomato: 400,
      red_pepper: 120,
      onion: 110,
      feta: 30,
      olive_oil: 12,
      cumin: 2,
      smoked_paprika: 2,
    }
  steps:
    - Soften the onion and pepper in the oil for 8 minutes, then stir in the spices.
    - Add the tomatoes and simmer until a spoon leaves a trail.
    - Make four wells, crack in the eggs, cover and cook for 5 minutes. Finish with the feta.
  comments:
    - [Tomás, Made this on Sunday and again on Tuesday. The smoked paprika makes it.]
    - [Ama, Could I make the sauce the night before?]
    - [Noor, 'Yes! It’s even better the next day. Warm it through, then add the eggs.']
    - [member, I added a handful of spinach at the end. Lovely.]
- title: Black bean tacos with lime slaw
  author: Tomás
  cuisine: mexican
  illustration: taco
  minutes: 20
  servings: 3
  slots: [lunch, dinner]
  likeCount: 36
  ingredients:
    {
      black_beans: 480,
      corn_tortilla: 216,
      red_cabbage: 150,
      avocado: 140,
      lime_juice: 30,
      cumin: 3,
      oil: 8,
    }
  steps:
    - Toss the shredded cabbage with the lime juice and leave it to soften.
    - Fry the beans with the oil and cumin, crushing about half of them.
    - Char the tortillas and fill them with beans, slaw and avocado.
  comments:
    - [Yuki, My kids ate the cabbage without a word. A first.]
    - [Dealz4U, Lose 10 kg in 10 days with my detox tea! Message me for a discount code.]
  reportedCommentIndex: 1
- title: Miso salmon with sesame greens
  author: Yuki
  cuisine: japanese
  illustration: bento_box
  minutes: 20
  servings: 2
  slots: [dinner]
  likeCount: 61
  ingredients: { salmon: 280, miso: 30, honey: 12, bok_choy: 300, sesame_oil: 6, sesame_seeds: 6 }
  steps:
    - Mix the miso and honey and spread it over the salmon.
    - Grill for 8 minutes, until the top blisters.
    - Steam the bok choy and dress it with the sesame oil and seeds.
  comments:
    - [Noor, Restaurant food in twenty minutes. Thank you!]
- title: Amma’s lemon dal
  author: member
  cuisine: indian
  illustration: curry_rice
  minutes: 30
  servings: 4
  slots: [lunch, dinner]
  likeCount: 23
  ingredients:
    {
      red_lentils: 280,
      tomato: 180,
      ginger: 12,
      turmeric: 3,
      mustard_seeds: 4,
      ghee: 20,
      lemon_juice: 40,
      salt: 6,
    }
  steps:
    - Simmer the lentils with the tomato, ginger, turmeric and a litre of water for 20 minutes.
    - Pop the mustard seeds in the ghee and pour them over the dal.
    - Take it off the heat before you add the lemon juice and salt.
  comments:
    - [Ama, Adding the lemon last really does matter. So bright.]
- title: Red red with baked plantain
  author: Ama
  cuisine: west_african
  illustration: beans
  minutes: 40
  servings: 4
  slots: [lunch, dinner]
  likeCount: 29
  ingredients:
    {
      black_eyed_peas: 720,
      plantain: 500,
      tomato: 300,
      onion: 150,
      palm_oil: 30,
      ginger: 10,
      scotch_bonnet: 5,
    }
  steps:
    - Slice the plantain and bake it at 220 °C for 20 minutes.
    - Cook the onion, ginger and chilli in the palm oil, then add the tomato and reduce it.
    - Stir in the beans and simmer for 10 minutes.
- title: Crispy gochujang tofu
  author: Min-jun
  cuisine: korean
  illustration: takeout_box
  minutes: 25
  servings: 2
  slots: [lunch, dinner]
  likeCount: 42
  ingredients:
    {
      tofu: 350,
      cornstarch: 16,
      gochujang: 30,
      soy_sauce: 15,
      broccoli: 250,
      oil: 12,
      scallion: 20,
    }
  steps:
    - Tear the tofu, toss it in the cornstarch and fry it until crisp.
    - Add the broccoli and a splash of water, and cover for 3 minutes.
    - Stir in the gochujang and soy sauce, and top with the scallion.
- title: Seven-day skinny broth
  author: Dealz4U
  illustration: steaming_bowl
  minutes: 10
  servings: 4
  slots: [lunch]
  likeCount: 0
  ingredients: { cabbage: 400, vegetable_broth: 1000, cayenne: 2 }
  steps:
    - Boil everything for ten minutes.
    - Eat only this for a week, and order my detox tea for faster results.
  reports:
    - [Noor, unsafe_advice, Tells people to eat nothing else for a week.]
    - [Ama, unsafe_advice]
    - [Yuki, spam]
- title: Blueberry overnight oats
  author: Noor
  cuisine: american
  illustration: blueberries
  minutes: 5
  servings: 2
  slots: [breakfast]
  likeCount: 17
  ingredients:
    { oats: 90, greek_yogurt: 240, milk: 200, blueberries: 150, chia_seeds: 16, maple_syrup: 15 }
  steps:
    - Stir everything together and divide it between two jars.
    - Chill overnight.
