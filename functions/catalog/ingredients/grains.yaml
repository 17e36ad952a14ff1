bakery:
  whole_wheat_bread:
    { name: Whole-wheat bread, sr28: '18075', unit: [slice, 32], tags: [gluten, soy] }
  white_bread: { name: White bread, sr28: '18069', unit: [slice, 29], tags: [gluten, soy] }
  sourdough: { name: Sourdough bread, sr28: '18029', unit: [slice, 50], tags: [gluten] }
  baguette: { name: Baguettes, sr28: '18029', unit: [piece, 260], tags: [gluten] }
  rye_bread: { name: Rye bread, sr28: '18060', unit: [slice, 32], tags: [gluten, soy] }
  burger_bun:
    { name: Burger buns, sr28: '18350', unit: [piece, 50], tags: [gluten, soy, dairy, egg] }
  bagel: { name: Bagels, sr28: '18001', unit: [piece, 100], tags: [gluten, soy] }
  english_muffin:
    {
      name: Whole-wheat English muffins,
      sr28: '18266',
      unit: [piece, 66],
      tags: [gluten, soy, dairy],
    }
  pita: { name: Pita breads, sr28: '18041', unit: [piece, 60], tags: [gluten] }
  whole_wheat_pita:
    { name: Whole-wheat pita breads, sr28: '18042', unit: [piece, 64], tags: [gluten] }
  naan: { name: Naan breads, sr28: '28307', unit: [piece, 90], tags: [gluten, dairy, egg, soy] }
  corn_tortilla: { name: Corn tortillas, sr28: '18363', unit: [piece, 25] }
  flour_tortilla: { name: Flour tortillas, sr28: '18364', unit: [piece, 48], tags: [gluten, soy] }
  tostada: { name: Tostada shells, sr28: '18952', unit: [piece, 12] }
grains_pulses:
  white_rice: { name: Long-grain rice, sr28: '20044' }
  basmati_rice: { name: Basmati rice, sr28: '20044' }
  jasmine_rice: { name: Jasmine rice, sr28: '20044' }
  short_grain_rice: { name: Short-grain rice, sr28: '20052' }
  risotto_rice: { name: Risotto rice, sr28: '20050' }
  sticky_rice: { name: Glutinous rice, sr28: '20054' }
  brown_rice: { name: Brown rice, sr28: '20036' }
  # Closest SR28 row: precooked dry rice.
  poha: { name: Poha, sr28: '20048' }
  quinoa: { name: Quinoa, sr28: '20035' }
  millet: { name: Millet, sr28: '20031' }
  bulgur: { name: Bulgur, sr28: '20012', tags: [gluten] }
  couscous: { name: Couscous, sr28: '20028', tags: [gluten] }
  barley: { name: Pearl barley, sr28: '20005', tags: [gluten] }
  oats: { name: Rolled oats, sr28: '08120', tags: [gluten] }
  granola: { name: Granola, sr28: '08037', tags: [gluten, tree_nut, honey, peanut, soy] }
  semolina: { name: Semolina, sr28: '20066', tags: [gluten] }
  cornmeal: { name: Cornmeal, sr28: '20022' }
  grits: { name: Corn grits, sr28: '08159' }
  pasta: { name: Dry pasta, sr28: '20120', tags: [gluten] }
  spaghetti: { name: Dry spaghetti, sr28: '20120', tags: [gluten] }
  whole_wheat_pasta: { name: Dry whole-wheat pasta, sr28: '20124', tags: [gluten] }
  egg_noodles: { name: Dry egg noodles, sr28: '20109', tags: [gluten, egg] }
  wheat_noodles: { name: Dry wheat noodles, sr28: '20116', tags: [gluten] }
  soba: { name: Dry soba noodles, sr28: '20114', tags: [gluten] }
  rice_noodles: { name: Dry rice noodles, sr28: '20133' }
  # Closest SR28 row: dry rice noodles.
  rice_paper: { name: Rice paper wrappers, sr28: '20133', unit: [piece, 9], tags: [root_vegetable] }
  glass_noodles: { name: Dry glass noodles, sr28: '16082' }
  tapioca: { name: Tapioca pearls, sr28: '20068', tags: [root_vegetable] }
  red_lentils: { name: Dry red lentils, sr28: '16144' }
  lentils: { name: Dry brown lentils, sr28: '16069' }
  toor_dal: { name: Toor dal, sr28: '16101' }
  moong_dal: { name: Moong dal, sr28: '16080' }
  urad_dal: { name: Urad dal, sr28: '16083' }
  split_peas: { name: Dry split peas, sr28: '16085' }
  dry_chickpeas: { name: Dry chickpeas, sr28: '16056' }
  dry_black_beans: { name: Dry black beans, sr28: '16014' }
  dry_kidney_beans: { name: Dry kidney beans, sr28: '16027' }
  dry_black_eyed_peas: { name: Dry black-eyed peas, sr28: '16062' }
  dry_fava_beans: { name: Dry fava beans, sr28: '16052' }
  adzuki_beans: { name: Dry adzuki beans, sr28: '16001' }
  # Closest SR28 row: defatted soy flour.
  soy_mince: { name: Dry soy mince, sr28: '16117', tags: [soy] }
  whole_wheat_flour: { name: Whole-wheat flour, sr28: '20080', tags: [gluten] }
  rice_flour: { name: Rice flour, sr28: '20061' }
  chickpea_flour: { name: Chickpea flour, sr28: '16157' }
  millet_flour: { name: Millet flour, sr28: '20647' }
  buckwheat_flour: { name: Buckwheat flour, sr28: '20011' }
  masa: { name: Masa harina, sr28: '20017' }
  # Closest SR28 row: white cornmeal.
  arepa_flour: { name: Arepa flour, sr28: '20322' }
  wheat_gluten: { name: Vital wheat gluten, sr28: '48052', tags: [gluten] }
  breadcrumbs: { name: Breadcrumbs, sr28: '18079', tags: [gluten, soy, dairy, egg] }
  soy_protein: { name: Soy protein powder, sr28: '14067', tags: [soy] }
  # Closest SR28 row: whey protein powder, which is also about 80% protein.
  pea_protein: { name: Pea protein powder, sr28: '14066' }
