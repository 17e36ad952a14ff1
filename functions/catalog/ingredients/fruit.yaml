produce:
  apple: { name: Apples, sr28: '09003', unit: [piece, 180] }
  banana: { name: Bananas, sr28: '09040', unit: [piece, 118] }
  orange: { name: Oranges, sr28: '09200', unit: [piece, 130] }
  pear: { name: Pears, sr28: '09252', unit: [piece, 175] }
  peach: { name: Peaches, sr28: '09236', unit: [piece, 150] }
  mango: { name: Mangoes, sr28: '09176', unit: [piece, 300] }
  papaya: { name: Papaya, sr28: '09226' }
  # Closest SR28 row: ripe papaya.
  green_papaya: { name: Green papaya, sr28: '09226' }
  pineapple: { name: Pineapple, sr28: '09266' }
  watermelon: { name: Watermelon, sr28: '09326' }
  grapes: { name: Grapes, sr28: '09132' }
  strawberries: { name: Strawberries, sr28: '09316' }
  blueberries: { name: Blueberries, sr28: '09050' }
  raspberries: { name: Raspberries, sr28: '09302' }
  pomegranate: { name: Pomegranates, sr28: '09286', unit: [piece, 170] }
  avocado: { name: Avocados, sr28: '09037', unit: [piece, 140] }
  plantain: { name: Plantains, sr28: '09277', unit: [piece, 180] }
  # Weighed as juice.
  lemon_juice: { name: Lemons, sr28: '09152', unit: [piece, 48] }
  # Weighed as juice.
  lime_juice: { name: Limes, sr28: '09160', unit: [piece, 30] }
  coconut: { name: Fresh coconut, sr28: '12104' }
