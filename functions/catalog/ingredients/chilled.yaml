dairy_eggs:
  egg: { name: Eggs, sr28: '01123', unit: [piece, 50], tags: [egg] }
  egg_white: { name: Liquid egg whites, sr28: '01124', unit: [ml, 1.03], tags: [egg] }
  egg_yolk: { name: Egg yolks, sr28: '01125', unit: [piece, 17], tags: [egg] }
  milk: { name: Reduced-fat milk, sr28: '01079', unit: [ml, 1.03], tags: [dairy] }
  whole_milk: { name: Whole milk, sr28: '01077', unit: [ml, 1.03], tags: [dairy] }
  buttermilk: { name: Buttermilk, sr28: '01088', unit: [ml, 1.03], tags: [dairy] }
  cream: { name: Heavy cream, sr28: '01053', unit: [ml, 1], tags: [dairy] }
  sour_cream: { name: Sour cream, sr28: '01056', tags: [dairy] }
  yogurt: { name: Plain yogurt, sr28: '01116', tags: [dairy] }
  greek_yogurt: { name: Nonfat Greek yogurt, sr28: '01256', tags: [dairy] }
  butter: { name: Butter, sr28: '01001', tags: [dairy] }
  ghee: { name: Ghee, sr28: '01003', tags: [dairy] }
  cottage_cheese: { name: Cottage cheese, sr28: '01015', tags: [dairy] }
  cream_cheese: { name: Cream cheese, sr28: '01017', tags: [dairy] }
  cheddar: { name: Cheddar, sr28: '01009', tags: [dairy] }
  mozzarella: { name: Mozzarella, sr28: '01028', tags: [dairy] }
  parmesan: { name: Parmesan, sr28: '01033', tags: [dairy, animal_rennet] }
  # Traditional feta has animal rennet, so the name tells the shopper which kind to buy.
  feta: { name: Vegetarian feta, sr28: '01019', tags: [dairy] }
  ricotta: { name: Ricotta, sr28: '01037', tags: [dairy] }
  swiss_cheese: { name: Swiss cheese, sr28: '01040', tags: [dairy, animal_rennet] }
  queso_fresco: { name: Queso fresco, sr28: '01228', tags: [dairy, animal_rennet] }
  # Closest SR28 row: queso fresco.
  paneer: { name: Paneer, sr28: '01228', tags: [dairy] }
  soy_milk: { name: Unsweetened soy milk, sr28: '16222', unit: [ml, 1.03], tags: [soy] }
  almond_milk: { name: Unsweetened almond milk, sr28: '14091', unit: [ml, 1.03], tags: [tree_nut] }
  soy_yogurt: { name: Plain soy yogurt, sr28: '16252', tags: [soy] }
  tofu: { name: Extra-firm tofu, sr28: '16426', tags: [soy] }
  soft_tofu: { name: Soft tofu, sr28: '16127', tags: [soy] }
  fried_tofu: { name: Fried tofu, sr28: '16129', tags: [soy] }
  tempeh: { name: Tempeh, sr28: '16114', tags: [soy] }
  natto: { name: Natto, sr28: '16113', tags: [soy] }
  hummus: { name: Hummus, sr28: '16158', tags: [allium] }
  kimchi: { name: Kimchi, sr28: '11118', tags: [fish, shellfish, allium, root_vegetable] }
  wonton_wrappers: { name: Wonton wrappers, sr28: '18368', tags: [gluten, egg] }
