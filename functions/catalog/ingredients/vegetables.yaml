produce:
  onion: { name: Onions, sr28: '11282', unit: [piece, 110], tags: [allium, root_vegetable] }
  red_onion: { name: Red onions, sr28: '11282', unit: [piece, 110], tags: [allium, root_vegetable] }
  scallion: { name: Scallions, sr28: '11291', unit: [bunch, 100], tags: [allium] }
  shallot: { name: Shallots, sr28: '11677', unit: [piece, 30], tags: [allium, root_vegetable] }
  leek: { name: Leeks, sr28: '11246', unit: [piece, 90], tags: [allium] }
  garlic: { name: Garlic, sr28: '11215', unit: [clove, 3], tags: [allium, root_vegetable] }
  chives: { name: Chives, sr28: '11156', unit: [bunch, 25], tags: [allium] }
  ginger: { name: Ginger, sr28: '11216', tags: [root_vegetable] }
  potato: { name: Potatoes, sr28: '11352', tags: [root_vegetable] }
  sweet_potato: { name: Sweet potatoes, sr28: '11507', tags: [root_vegetable] }
  carrot: { name: Carrots, sr28: '11124', unit: [piece, 60], tags: [root_vegetable] }
  beet: { name: Beets, sr28: '11080', unit: [piece, 80], tags: [root_vegetable] }
  radish: { name: Radishes, sr28: '11429', tags: [root_vegetable] }
  daikon: { name: Daikon, sr28: '11430', tags: [root_vegetable] }
  turnip: { name: Turnips, sr28: '11564', unit: [piece, 120], tags: [root_vegetable] }
  yam: { name: Yam, sr28: '11601', tags: [root_vegetable] }
  cassava: { name: Cassava, sr28: '11134', tags: [root_vegetable] }
  taro: { name: Taro, sr28: '11518', tags: [root_vegetable] }
  tomato: { name: Tomatoes, sr28: '11529', unit: [piece, 120] }
  cherry_tomato: { name: Cherry tomatoes, sr28: '11529' }
  tomatillo: { name: Tomatillos, sr28: '11954' }
  cucumber: { name: Cucumbers, sr28: '11205', unit: [piece, 300] }
  red_pepper: { name: Red bell peppers, sr28: '11821', unit: [piece, 120] }
  green_pepper: { name: Green bell peppers, sr28: '11333', unit: [piece, 120] }
  green_chili: { name: Green chilies, sr28: '11670', unit: [piece, 5] }
  red_chili: { name: Red chilies, sr28: '11819', unit: [piece, 10] }
  scotch_bonnet: { name: Scotch bonnet chilies, sr28: '11819', unit: [piece, 10] }
  jalapeno: { name: Jalapeños, sr28: '11979', unit: [piece, 14] }
  eggplant: { name: Eggplants, sr28: '11209', unit: [piece, 400] }
  zucchini: { name: Zucchini, sr28: '11477', unit: [piece, 200] }
  butternut_squash: { name: Butternut squash, sr28: '11485' }
  pumpkin: { name: Pumpkin, sr28: '11422' }
  bottle_gourd: { name: Bottle gourd, sr28: '11218' }
  bitter_gourd: { name: Bitter gourd, sr28: '11024' }
  okra: { name: Okra, sr28: '11278' }
  green_beans: { name: Green beans, sr28: '11052' }
  snow_peas: { name: Snow peas, sr28: '11300' }
  asparagus: { name: Asparagus, sr28: '11011' }
  broccoli: { name: Broccoli, sr28: '11090' }
  cauliflower: { name: Cauliflower, sr28: '11135', unit: [head, 580] }
  brussels_sprouts: { name: Brussels sprouts, sr28: '11098' }
  cabbage: { name: Cabbage, sr28: '11109' }
  red_cabbage: { name: Red cabbage, sr28: '11112' }
  napa_cabbage: { name: Napa cabbage, sr28: '11119' }
  bok_choy: { name: Bok choy, sr28: '11116' }
  spinach: { name: Spinach, sr28: '11457' }
  kale: { name: Kale, sr28: '11233' }
  collards: { name: Collard greens, sr28: '11161' }
  mustard_greens: { name: Mustard greens, sr28: '11270' }
  lettuce: { name: Romaine lettuce, sr28: '11251', unit: [head, 400] }
  arugula: { name: Arugula, sr28: '11959' }
  celery: { name: Celery, sr28: '11143', unit: [stalk, 40] }
  fennel: { name: Fennel bulbs, sr28: '11957', unit: [piece, 230] }
  bean_sprouts: { name: Bean sprouts, sr28: '11043' }
  mushroom: { name: Mushrooms, sr28: '11260', tags: [mushroom] }
  shiitake: { name: Shiitake mushrooms, sr28: '11238', tags: [mushroom] }
  cilantro: { name: Cilantro, sr28: '11165', unit: [bunch, 50] }
  parsley: { name: Parsley, sr28: '11297', unit: [bunch, 60] }
  basil: { name: Basil, sr28: '02044', unit: [bunch, 40] }
  mint: { name: Mint, sr28: '02065', unit: [bunch, 40] }
  dill: { name: Dill, sr28: '02045', unit: [bunch, 30] }
  rosemary: { name: Rosemary, sr28: '02063', unit: [bunch, 20] }
  lemongrass: { name: Lemongrass, sr28: '11972', unit: [stalk, 20] }
  # Closest SR28 row: raw laver.
  nori: { name: Nori, sr28: '11446' }
  wakame: { name: Soaked wakame, sr28: '11669' }
  # Closest SR28 row: dry red seaweed.
  dried_wakame: { name: Dried wakame, sr28: '31019' }
