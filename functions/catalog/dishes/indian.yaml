cuisine: indian
dishes:
  - id: dal
    name: Dal
    synonyms: [dal tadka, daal, dhal, dal fry, toor dal, lentil curry, दाल]
    portions: { katori: 150, bowl: 250, cup: 240 }
    illustration: curry_rice
    cookedWeightG: 150
    ingredients:
      {
        toor_dal: 30,
        onion: 15,
        tomato: 20,
        ghee: 5,
        garlic: 2,
        turmeric: 0.5,
        cumin: 0.5,
        water: 90,
        salt: 1.1,
      }
  - id: chicken-curry
    name: Chicken curry
    synonyms:
      [
        murgh curry,
        chicken masala,
        curry,
        chicken karahi,
        chicken jalfrezi,
        chicken madras,
        चिकन करी,
      ]
    portions: { bowl: 250, katori: 150, cup: 240 }
    illustration: curry_rice
    cookedWeightG: 250
    ingredients:
      {
        chicken_thigh: 140,
        onion: 60,
        tomato: 60,
        oil: 12,
        garlic: 4,
        ginger: 4,
        garam_masala: 3,
        salt: 1.6,
      }
  - id: chicken-biryani
    name: Chicken biryani
    synonyms: [biryani, biriyani, murgh biryani, बिरयानी, برياني]
    portions: { plate: 350, cup: 180, katori: 130 }
    illustration: curry_rice
    cookedWeightG: 350
    ingredients:
      {
        basmati_rice: 75,
        chicken_thigh: 110,
        onion: 50,
        yogurt: 30,
        ghee: 8,
        oil: 10,
        ginger: 4,
        garam_masala: 3,
        water: 90,
        salt: 2.4,
      }
  - id: butter-chicken
    name: Butter chicken
    synonyms: [murgh makhani, chicken makhani, बटर चिकन]
    portions: { bowl: 250, katori: 150, cup: 240 }
    illustration: curry_rice
    cookedWeightG: 250
    ingredients:
      {
        chicken_thigh: 130,
        tomato: 100,
        butter: 14,
        cream: 25,
        cashews: 8,
        yogurt: 20,
        sugar: 3,
        garam_masala: 3,
        salt: 1.3,
      }
  - id: chicken-tikka-masala
    name: Chicken tikka masala
    synonyms: [tikka masala]
    portions: { bowl: 250, katori: 150, cup: 240 }
    illustration: curry_rice
    cookedWeightG: 250
    ingredients:
      {
        chicken_breast: 130,
        tomato: 80,
        onion: 40,
        cream: 25,
        yogurt: 25,
        oil: 10,
        garam_masala: 3,
        salt: 1.7,
      }
  - id: dosa
    name: Dosa
    synonyms: [plain dosa, dosai, sada dosa, thosai, डोसा, தோசை]
    portions: { dosa: 80 }
    illustration: flatbread
    cookedWeightG: 80
    ingredients: { white_rice: 27, urad_dal: 9, oil: 4, water: 45, salt: 0.6 }
  - id: idli
    name: Idli
    synonyms: [idly, इडली, இட்லி]
    portions: { idli: 40 }
    illustration: rice_ball
    cookedWeightG: 40
    ingredients: { white_rice: 11, urad_dal: 4, water: 30, salt: 0.3 }
  - id: samosa
    name: Samosa
    synonyms: [aloo samosa, singara, vegetable samosa, समोसा, سمبوسة]
    portions: { samosa: 70, small samosa: 30 }
    illustration: dumpling
    cookedWeightG: 70
    ingredients: { flour: 20, potato: 38, peas: 5, oil: 12, cumin: 0.5, salt: 0.5 }
  - id: rajma
    name: Rajma
    synonyms: [rajma masala, kidney bean curry, राजमा]
    portions: { katori: 150, bowl: 250, cup: 240 }
    illustration: curry_rice
    cookedWeightG: 150
    ingredients:
      {
        dry_kidney_beans: 32,
        onion: 25,
        tomato: 35,
        oil: 6,
        garlic: 2,
        garam_masala: 1.5,
        water: 60,
        salt: 1.1,
      }
  - id: chana-masala
    name: Chana masala
    synonyms: [chole, chickpea curry, chhole, छोले]
    portions: { katori: 150, bowl: 250, cup: 240 }
    illustration: curry_rice
    cookedWeightG: 150
    ingredients:
      {
        dry_chickpeas: 36,
        onion: 25,
        tomato: 30,
        oil: 7,
        ginger: 2,
        garam_masala: 2,
        water: 60,
        salt: 1.1,
      }
  - id: palak-paneer
    name: Palak paneer
    synonyms: [saag paneer, पालक पनीर]
    portions: { katori: 150, bowl: 250, cup: 240 }
    illustration: curry_rice
    cookedWeightG: 150
    ingredients:
      {
        spinach: 100,
        paneer: 45,
        onion: 20,
        tomato: 15,
        oil: 6,
        cream: 6,
        garam_masala: 1,
        salt: 0.1,
      }
  - id: paneer-butter-masala
    name: Paneer butter masala
    synonyms: [paneer makhani, shahi paneer, paneer tikka masala, malai kofta]
    portions: { katori: 150, bowl: 250, cup: 240 }
    illustration: curry_rice
    cookedWeightG: 150
    ingredients:
      { paneer: 55, tomato: 65, onion: 20, butter: 8, cream: 12, cashews: 6, garam_masala: 1.5 }
  - id: masala-dosa
    name: Masala dosa
    portions: { dosa: 180 }
    illustration: flatbread
    cookedWeightG: 180
    ingredients:
      {
        white_rice: 32,
        urad_dal: 10,
        potato: 75,
        onion: 20,
        oil: 11,
        mustard_seeds: 0.5,
        water: 45,
        salt: 1.4,
      }
  - id: sambar
    name: Sambar
    synonyms: [sambhar, सांभर, சாம்பார்]
    portions: { katori: 150, bowl: 250, cup: 240 }
    illustration: pot_of_food
    cookedWeightG: 150
    ingredients:
      {
        toor_dal: 17,
        onion: 15,
        tomato: 20,
        carrot: 15,
        eggplant: 15,
        tamarind: 3,
        oil: 3.5,
        curry_powder: 2,
        water: 70,
        salt: 0.9,
      }
  - id: poha
    name: Poha
    synonyms: [kanda poha, aval upma, flattened rice, पोहा]
    portions: { plate: 180, katori: 110, cup: 140 }
    illustration: cooked_rice
    cookedWeightG: 180
    ingredients:
      { poha: 50, onion: 30, potato: 25, peanuts: 8, oil: 8, turmeric: 0.5, water: 75, salt: 1.1 }
  - id: upma
    name: Upma
    synonyms: [rava upma, uppittu, उपमा]
    portions: { bowl: 200, katori: 140, cup: 200 }
    illustration: bowl_with_spoon
    cookedWeightG: 200
    ingredients:
      {
        semolina: 50,
        onion: 25,
        carrot: 15,
        peas: 10,
        oil: 10,
        mustard_seeds: 1,
        water: 105,
        salt: 1.2,
      }
  - id: aloo-paratha
    name: Aloo paratha
    synonyms: [potato paratha, आलू पराठा]
    portions: { paratha: 120 }
    illustration: flatbread
    cookedWeightG: 120
    ingredients: { whole_wheat_flour: 42, potato: 55, ghee: 9, cumin: 0.5, water: 25, salt: 0.9 }
  - id: dal-makhani
    name: Dal makhani
    synonyms: [maa ki dal, black dal, दाल मखनी]
    portions: { katori: 150, bowl: 250, cup: 240 }
    illustration: curry_rice
    cookedWeightG: 150
    ingredients:
      {
        urad_dal: 25,
        dry_kidney_beans: 6,
        tomato: 35,
        butter: 8,
        cream: 10,
        ginger: 2,
        water: 75,
        salt: 1,
      }
  - id: aloo-gobi
    name: Aloo gobi
    synonyms: [potato and cauliflower curry, आलू गोभी]
    portions: { katori: 150, bowl: 250, cup: 170 }
    illustration: curry_rice
    cookedWeightG: 150
    ingredients:
      { potato: 70, cauliflower: 85, onion: 20, tomato: 20, oil: 8, turmeric: 0.5, salt: 1.1 }
  - id: khichdi
    name: Khichdi
    synonyms: [khichri, kitchari, khichuri, खिचड़ी]
    portions: { bowl: 250, katori: 150, cup: 230 }
    illustration: curry_rice
    cookedWeightG: 250
    ingredients:
      { white_rice: 40, moong_dal: 25, ghee: 7, cumin: 1, turmeric: 0.5, water: 195, salt: 1.9 }
  - id: vegetable-biryani
    name: Vegetable biryani
    synonyms: [veg biryani, egg biryani]
    portions: { plate: 300, cup: 170, katori: 130 }
    illustration: curry_rice
    cookedWeightG: 300
    ingredients:
      {
        basmati_rice: 70,
        mixed_vegetables: 80,
        onion: 40,
        yogurt: 25,
        ghee: 6,
        oil: 8,
        garam_masala: 3,
        water: 90,
        salt: 2.2,
      }
  - id: mutton-biryani
    name: Mutton biryani
    synonyms: [lamb biryani, gosht biryani]
    portions: { plate: 350, cup: 180, katori: 130 }
    illustration: curry_rice
    cookedWeightG: 350
    ingredients:
      {
        basmati_rice: 75,
        lamb: 105,
        onion: 50,
        yogurt: 30,
        ghee: 10,
        oil: 10,
        garam_masala: 3,
        water: 95,
        salt: 2.5,
      }
  - id: vegetable-pulao
    name: Vegetable pulao
    synonyms: [pulao, pulav, pilau rice, matar pulao, पुलाव]
    portions: { bowl: 200, cup: 165, katori: 125 }
    illustration: cooked_rice
    cookedWeightG: 200
    ingredients:
      {
        basmati_rice: 55,
        mixed_vegetables: 40,
        onion: 20,
        ghee: 7,
        garam_masala: 1,
        water: 95,
        salt: 1.2,
      }
  - id: jeera-rice
    name: Jeera rice
    synonyms: [cumin rice]
    portions: { bowl: 180, cup: 160, katori: 120 }
    illustration: cooked_rice
    cookedWeightG: 180
    ingredients: { basmati_rice: 60, ghee: 6, cumin: 1.5, water: 125, salt: 1.1 }
  - id: curd-rice
    name: Curd rice
    synonyms: [thayir sadam, dahi chawal]
    portions: { bowl: 250, katori: 150 }
    illustration: cooked_rice
    cookedWeightG: 250
    ingredients: { white_rice: 42, yogurt: 110, oil: 4, mustard_seeds: 1, water: 115, salt: 1.4 }
  - id: lemon-rice
    name: Lemon rice
    synonyms: [chitranna]
    portions: { bowl: 200, katori: 125 }
    illustration: cooked_rice
    cookedWeightG: 200
    ingredients:
      { white_rice: 60, peanuts: 10, oil: 9, lemon_juice: 10, turmeric: 0.5, water: 125, salt: 1.2 }
  - id: moong-dal
    name: Moong dal
    synonyms: [yellow dal, mung dal]
    portions: { katori: 150, bowl: 250, cup: 240 }
    illustration: curry_rice
    cookedWeightG: 150
    ingredients:
      { moong_dal: 28, tomato: 20, onion: 10, ghee: 4, turmeric: 0.5, water: 100, salt: 1.1 }
  - id: masoor-dal
    name: Masoor dal
    synonyms: [red lentil dal]
    portions: { katori: 150, bowl: 250, cup: 240 }
    illustration: curry_rice
    cookedWeightG: 150
    ingredients:
      { red_lentils: 30, tomato: 20, onion: 15, oil: 4, turmeric: 0.5, water: 90, salt: 1.1 }
  - id: kadhi
    name: Kadhi
    synonyms: [kadhi pakora, कढ़ी]
    portions: { katori: 150, bowl: 250 }
    illustration: curry_rice
    cookedWeightG: 150
    ingredients:
      { yogurt: 60, chickpea_flour: 16, onion: 12, oil: 7, turmeric: 0.5, water: 65, salt: 1.1 }
  - id: rasam
    name: Rasam
    synonyms: [saaru]
    portions: { katori: 150, cup: 240 }
    illustration: bowl_with_spoon
    cookedWeightG: 150
    ingredients:
      { tomato: 45, toor_dal: 5, tamarind: 4, oil: 2.5, black_pepper: 0.5, water: 105, salt: 0.9 }
  - id: matar-paneer
    name: Matar paneer
    synonyms: [mutter paneer]
    portions: { katori: 150, bowl: 250 }
    illustration: curry_rice
    cookedWeightG: 150
    ingredients:
      { paneer: 40, peas: 40, tomato: 40, onion: 25, oil: 7, garam_masala: 1.5, salt: 0.3 }
  - id: paneer-tikka
    name: Paneer tikka
    portions: { serving: 150, piece: 25 }
    illustration: oden
    cookedWeightG: 150
    ingredients: { paneer: 110, yogurt: 25, green_pepper: 20, onion: 20, oil: 5, garam_masala: 2 }
  - id: paneer-bhurji
    name: Paneer bhurji
    portions: { katori: 150 }
    illustration: shallow_pan_of_food
    cookedWeightG: 150
    ingredients: { paneer: 90, onion: 35, tomato: 35, oil: 6, turmeric: 0.5 }
  - id: egg-bhurji
    name: Egg bhurji
    synonyms: [anda bhurji]
    portions: { plate: 150 }
    illustration: cooking
    cookedWeightG: 150
    ingredients: { egg: 100, onion: 35, tomato: 30, oil: 8, green_chili: 3, salt: 0.8 }
  - id: egg-curry
    name: Egg curry
    synonyms: [anda curry]
    portions: { bowl: 200, katori: 150 }
    illustration: curry_rice
    cookedWeightG: 200
    ingredients: { egg: 80, onion: 50, tomato: 55, oil: 10, garam_masala: 2, salt: 1.2 }
  - id: bhindi-masala
    name: Bhindi masala
    synonyms: [bhindi sabzi, okra curry, भिंडी]
    portions: { katori: 120, cup: 150 }
    illustration: curry_rice
    cookedWeightG: 120
    ingredients: { okra: 120, onion: 30, tomato: 20, oil: 9, coriander: 1, salt: 0.9 }
  - id: baingan-bharta
    name: Baingan bharta
    synonyms: [eggplant bharta]
    portions: { katori: 150, cup: 220 }
    illustration: eggplant
    cookedWeightG: 150
    ingredients: { eggplant: 170, onion: 35, tomato: 35, oil: 8, garlic: 3, salt: 1.1 }
  - id: mixed-vegetable-curry
    name: Mixed vegetable curry
    synonyms: [sabzi, sabji, vegetable curry, mix veg, सब्ज़ी, सब्जी]
    portions: { katori: 150, bowl: 250, cup: 200 }
    illustration: curry_rice
    cookedWeightG: 150
    ingredients:
      {
        mixed_vegetables: 70,
        potato: 30,
        onion: 25,
        tomato: 30,
        oil: 7,
        garam_masala: 1.5,
        salt: 1.1,
      }
  - id: aloo-sabzi
    name: Aloo sabzi
    synonyms: [potato curry, bombay potatoes, jeera aloo, dum aloo, saag aloo]
    portions: { katori: 150, cup: 190 }
    illustration: potato
    cookedWeightG: 150
    ingredients: { potato: 125, tomato: 25, oil: 8, cumin: 1, salt: 1.1 }
  - id: sarson-ka-saag
    name: Sarson ka saag
    synonyms: [saag]
    portions: { katori: 150 }
    illustration: leafy_green
    cookedWeightG: 150
    ingredients: { mustard_greens: 120, spinach: 40, cornmeal: 6, onion: 15, ghee: 8, salt: 1 }
  - id: cabbage-thoran
    name: Cabbage thoran
    synonyms: [poriyal, cabbage sabzi]
    portions: { katori: 100 }
    illustration: leafy_green
    cookedWeightG: 100
    ingredients: { cabbage: 110, coconut: 12, coconut_oil: 4, mustard_seeds: 0.5, salt: 0.7 }
  - id: avial
    name: Avial
    synonyms: [aviyal]
    portions: { katori: 150 }
    illustration: curry_rice
    cookedWeightG: 150
    ingredients:
      {
        carrot: 35,
        green_beans: 35,
        plantain: 25,
        coconut: 22,
        yogurt: 25,
        coconut_oil: 4,
        salt: 1,
      }
  - id: tandoori-chicken
    name: Tandoori chicken
    portions: { leg quarter: 150, piece: 75 }
    illustration: poultry_leg
    cookedWeightG: 150
    ingredients:
      { chicken_thigh: 195, yogurt: 30, oil: 5, garam_masala: 3, lemon_juice: 5, salt: 0.6 }
  - id: chicken-tikka
    name: Chicken tikka
    portions: { serving: 150, piece: 25 }
    illustration: oden
    cookedWeightG: 150
    ingredients: { chicken_breast: 185, yogurt: 30, oil: 6, garam_masala: 3, salt: 0.9 }
  - id: chicken-korma
    name: Chicken korma
    synonyms: [korma]
    portions: { bowl: 250, katori: 150 }
    illustration: curry_rice
    cookedWeightG: 250
    ingredients:
      {
        chicken_thigh: 130,
        onion: 50,
        yogurt: 45,
        cashews: 15,
        cream: 15,
        ghee: 10,
        garam_masala: 2,
        salt: 1.5,
      }
  - id: rogan-josh
    name: Rogan josh
    synonyms: [lamb curry]
    portions: { bowl: 250, katori: 150 }
    illustration: curry_rice
    cookedWeightG: 250
    ingredients:
      { lamb: 160, onion: 50, yogurt: 45, oil: 16, paprika: 3, garam_masala: 2, salt: 1.6 }
  - id: mutton-curry
    name: Mutton curry
    synonyms: [goat curry, kosha mangsho]
    portions: { bowl: 250, katori: 150 }
    illustration: curry_rice
    cookedWeightG: 250
    ingredients:
      { goat: 155, onion: 65, tomato: 45, oil: 17, ginger: 4, garam_masala: 3, salt: 1.6 }
  - id: keema
    name: Keema
    synonyms: [keema matar, qeema]
    portions: { katori: 150, bowl: 250 }
    illustration: curry_rice
    cookedWeightG: 150
    ingredients:
      { ground_lamb: 85, peas: 25, onion: 30, tomato: 30, oil: 4, garam_masala: 2, salt: 1 }
  - id: fish-curry
    name: Fish curry
    synonyms: [meen curry, machher jhol]
    portions: { bowl: 250, katori: 150 }
    illustration: curry_rice
    cookedWeightG: 250
    ingredients:
      { tilapia: 120, coconut_milk: 45, onion: 40, tomato: 40, oil: 8, tamarind: 4, salt: 1.7 }
  - id: vindaloo
    name: Vindaloo
    synonyms: [pork vindaloo]
    portions: { bowl: 250, katori: 150 }
    illustration: curry_rice
    cookedWeightG: 250
    ingredients:
      { pork_shoulder: 150, onion: 55, vinegar: 15, oil: 12, garlic: 6, cayenne: 2, salt: 1.6 }
  - id: nihari
    name: Nihari
    portions: { bowl: 300 }
    illustration: pot_of_food
    cookedWeightG: 300
    ingredients:
      {
        stewing_beef: 160,
        onion: 35,
        ghee: 18,
        whole_wheat_flour: 10,
        garam_masala: 3,
        water: 100,
        salt: 1.5,
      }
  - id: haleem
    name: Haleem
    portions: { bowl: 250, katori: 150 }
    illustration: pot_of_food
    cookedWeightG: 250
    ingredients:
      {
        goat: 70,
        bulgur: 28,
        toor_dal: 16,
        onion: 25,
        ghee: 14,
        garam_masala: 2,
        water: 115,
        salt: 1.4,
      }
  - id: seekh-kebab
    name: Seekh kebab
    portions: { kebab: 55 }
    illustration: oden
    cookedWeightG: 55
    ingredients:
      { ground_lamb: 28, lamb: 32, onion: 10, chickpea_flour: 3, garam_masala: 1, salt: 0.3 }
  - id: puri
    name: Puri
    synonyms: [poori, luchi, पूरी]
    portions: { puri: 25 }
    illustration: flatbread
    cookedWeightG: 25
    ingredients: { whole_wheat_flour: 16, oil: 5, water: 5, salt: 0.2 }
  - id: bhatura
    name: Bhatura
    synonyms: [bhature, भटूरा]
    portions: { bhatura: 75 }
    illustration: flatbread
    cookedWeightG: 75
    ingredients: { flour: 44, yogurt: 10, oil: 11, water: 15, salt: 0.6 }
  - id: garlic-naan
    name: Garlic naan
    synonyms: [butter naan]
    portions: { naan: 100 }
    illustration: flatbread
    cookedWeightG: 100
    ingredients: { flour: 58, yogurt: 15, butter: 8, garlic: 3, sugar: 2, water: 20, salt: 0.6 }
  - id: thepla
    name: Thepla
    synonyms: [methi thepla]
    portions: { thepla: 40 }
    illustration: flatbread
    cookedWeightG: 40
    ingredients:
      { whole_wheat_flour: 22, chickpea_flour: 3, spinach: 8, yogurt: 4, oil: 4, salt: 0.3 }
  - id: bajra-roti
    name: Bajra roti
    synonyms: [bhakri, millet roti, jowar roti]
    portions: { roti: 55 }
    illustration: flatbread
    cookedWeightG: 55
    ingredients: { millet_flour: 36, water: 25, salt: 0.4 }
  - id: uttapam
    name: Uttapam
    synonyms: [uthappam]
    portions: { uttapam: 130 }
    illustration: flatbread
    cookedWeightG: 130
    ingredients: { white_rice: 36, urad_dal: 12, onion: 20, tomato: 15, oil: 5, water: 50, salt: 1 }
  - id: appam
    name: Appam
    synonyms: [hoppers]
    portions: { appam: 55 }
    illustration: flatbread
    cookedWeightG: 55
    ingredients: { white_rice: 22, coconut_milk: 12, sugar: 1.5, water: 25, salt: 0.4 }
  - id: medu-vada
    name: Medu vada
    synonyms: [vada, vadai]
    portions: { vada: 45 }
    illustration: doughnut
    cookedWeightG: 45
    ingredients: { urad_dal: 20, onion: 4, oil: 7, water: 20, salt: 0.3 }
  - id: pongal
    name: Pongal
    synonyms: [ven pongal]
    portions: { bowl: 200, katori: 150 }
    illustration: cooked_rice
    cookedWeightG: 200
    ingredients:
      {
        white_rice: 38,
        moong_dal: 17,
        ghee: 12,
        cashews: 5,
        black_pepper: 1,
        water: 145,
        salt: 1.2,
      }
  - id: dhokla
    name: Dhokla
    synonyms: [khaman, ढोकला]
    portions: { piece: 35, plate: 140 }
    illustration: shortcake
    cookedWeightG: 35
    ingredients: { chickpea_flour: 12, yogurt: 4, oil: 1.5, sugar: 1.5, water: 20, salt: 0.2 }
  - id: besan-chilla
    name: Besan chilla
    synonyms: [cheela, pudla]
    portions: { chilla: 70 }
    illustration: flatbread
    cookedWeightG: 70
    ingredients: { chickpea_flour: 28, onion: 12, tomato: 10, oil: 4, water: 20, salt: 0.5 }
  - id: pakora
    name: Pakora
    synonyms: [bhaji, onion bhaji, bhajiya, pakoda, bread pakora, पकौड़ा]
    portions: { piece: 25, plate: 125 }
    illustration: falafel
    cookedWeightG: 25
    ingredients: { chickpea_flour: 8, onion: 14, oil: 4, salt: 0.2 }
  - id: aloo-tikki
    name: Aloo tikki
    portions: { tikki: 60 }
    illustration: potato
    cookedWeightG: 60
    ingredients: { potato: 58, cornstarch: 3, oil: 5, salt: 0.5 }
  - id: pav-bhaji
    name: Pav bhaji
    synonyms: [पाव भाजी]
    portions: { plate with 2 rolls: 330 }
    illustration: shallow_pan_of_food
    cookedWeightG: 330
    ingredients:
      {
        burger_bun: 80,
        potato: 100,
        tomato: 70,
        peas: 25,
        cauliflower: 30,
        onion: 35,
        butter: 22,
        garam_masala: 3,
        salt: 1,
      }
  - id: vada-pav
    name: Vada pav
    portions: { piece: 130 }
    illustration: hamburger
    cookedWeightG: 130
    ingredients: { burger_bun: 42, potato: 60, chickpea_flour: 13, oil: 10, salt: 0.4 }
  - id: pani-puri
    name: Pani puri
    synonyms: [golgappa, puchka, पानी पूरी]
    portions: { plate of 6: 180, piece: 30 }
    illustration: falafel
    cookedWeightG: 180
    ingredients:
      {
        semolina: 24,
        oil: 8,
        potato: 45,
        chickpeas: 20,
        tamarind: 6,
        sugar: 4,
        water: 85,
        salt: 1.2,
      }
  - id: bhel-puri
    name: Bhel puri
    synonyms: [bhel, jhal muri, chaat]
    portions: { plate: 120 }
    illustration: green_salad
    cookedWeightG: 120
    ingredients:
      {
        puffed_rice: 25,
        chickpea_flour: 12,
        oil: 7,
        potato: 25,
        onion: 20,
        tomato: 20,
        tamarind: 6,
        sugar: 5,
        salt: 0.7,
      }
  - id: sev
    name: Sev
    synonyms: [bhujia, namkeen, aloo bhujia, murukku, chakli]
    portions: { handful: 30, tbsp: 8 }
    illustration: popcorn
    cookedWeightG: 30
    ingredients: { chickpea_flour: 20, oil: 10.5, salt: 0.2 }
  - id: momos
    name: Momos
    synonyms: [chicken momos]
    portions: { plate of 6: 180, piece: 30 }
    illustration: dumpling
    cookedWeightG: 180
    ingredients:
      { flour: 55, ground_chicken: 70, cabbage: 20, onion: 20, oil: 3, water: 25, salt: 1.3 }
  - id: raita
    name: Raita
    synonyms: [cucumber raita, रायता]
    portions: { katori: 100, tbsp: 15 }
    illustration: bowl_with_spoon
    cookedWeightG: 100
    ingredients: { yogurt: 75, cucumber: 25, cumin: 0.3, salt: 0.5 }
  - id: coconut-chutney
    name: Coconut chutney
    synonyms: [chutney]
    portions: { serving: 30, tbsp: 15 }
    illustration: coconut
    cookedWeightG: 30
    ingredients: { coconut: 14, chickpea_flour: 2, oil: 1, green_chili: 1, water: 15, salt: 0.2 }
  - id: mint-chutney
    name: Mint chutney
    synonyms: [green chutney, hari chutney]
    portions: { tbsp: 15 }
    illustration: herb
    cookedWeightG: 15
    ingredients: { mint: 4, cilantro: 6, lemon_juice: 2, green_chili: 1, water: 5, salt: 0.1 }
  - id: gulab-jamun
    name: Gulab jamun
    synonyms: [गुलाब जामुन]
    portions: { piece: 45 }
    illustration: dango
    cookedWeightG: 45
    ingredients: { milk_powder: 8, flour: 3, ghee: 4, sugar: 17, water: 15 }
  - id: kheer
    name: Kheer
    synonyms: [payasam, payesh, खीर]
    portions: { katori: 150 }
    illustration: custard
    cookedWeightG: 150
    ingredients: { whole_milk: 200, white_rice: 11, sugar: 16, cashews: 3 }
  - id: jalebi
    name: Jalebi
    synonyms: [जलेबी]
    portions: { piece: 30 }
    illustration: pretzel
    cookedWeightG: 30
    ingredients: { flour: 8, ghee: 4.5, sugar: 13, water: 5 }
  - id: besan-laddu
    name: Besan laddu
    synonyms: [ladoo, laddoo, लड्डू]
    portions: { piece: 35 }
    illustration: dango
    cookedWeightG: 35
    ingredients: { chickpea_flour: 15, ghee: 8, sugar: 13 }
  - id: gajar-halwa
    name: Gajar halwa
    synonyms: [carrot halwa]
    portions: { katori: 100 }
    illustration: carrot
    cookedWeightG: 100
    ingredients: { carrot: 110, whole_milk: 90, sugar: 18, ghee: 8, cashews: 4 }
  - id: sooji-halwa
    name: Sooji halwa
    synonyms: [sheera, kesari]
    portions: { katori: 100 }
    illustration: custard
    cookedWeightG: 100
    ingredients: { semolina: 21, sugar: 22, ghee: 13, water: 50 }
  - id: rasgulla
    name: Rasgulla
    synonyms: [rosogolla]
    portions: { piece: 50 }
    illustration: dango
    cookedWeightG: 50
    ingredients: { unsalted_curd: 8, semolina: 1, sugar: 15, water: 30 }
  - id: kaju-katli
    name: Kaju katli
    synonyms: [kaju barfi, barfi]
    portions: { piece: 12 }
    illustration: candy
    cookedWeightG: 12
    ingredients: { cashews: 7, sugar: 4.5, ghee: 0.3 }
  - id: dal-chawal
    name: Dal chawal
    synonyms: [dal rice, dal bhat]
    portions: { plate: 350, bowl: 280, katori: 140 }
    illustration: curry_rice
    cookedWeightG: 350
    ingredients:
      { white_rice: 65, toor_dal: 35, onion: 20, tomato: 20, ghee: 6, turmeric: 0.5, salt: 2 }
  - id: rajma-chawal
    name: Rajma chawal
    portions: { plate: 380, bowl: 280 }
    illustration: curry_rice
    cookedWeightG: 380
    ingredients:
      {
        white_rice: 65,
        dry_kidney_beans: 42,
        onion: 35,
        tomato: 45,
        oil: 8,
        garam_masala: 1,
        salt: 2,
      }
  - id: chole-bhature
    name: Chole bhature
    synonyms: [chana bhatura]
    portions: { plate: 340 }
    illustration: flatbread
    cookedWeightG: 340
    ingredients:
      {
        flour: 95,
        yogurt: 20,
        dry_chickpeas: 55,
        onion: 30,
        tomato: 35,
        oil: 32,
        garam_masala: 2,
        salt: 3,
      }
  - id: chana-dal
    name: Chana dal
    synonyms: [cholar dal]
    portions: { katori: 150, bowl: 250, cup: 240 }
    illustration: pot_of_food
    cookedWeightG: 600
    ingredients: { dry_chickpeas: 150, onion: 60, tomato: 70, oil: 16, turmeric: 1, salt: 4 }
  - id: paneer-paratha
    name: Paneer paratha
    portions: { paratha: 120 }
    illustration: flatbread
    cookedWeightG: 120
    ingredients: { whole_wheat_flour: 45, paneer: 40, onion: 8, ghee: 8, salt: 1 }
  - id: gobi-paratha
    name: Gobi paratha
    synonyms: [mooli paratha]
    portions: { paratha: 120 }
    illustration: flatbread
    cookedWeightG: 120
    ingredients: { whole_wheat_flour: 45, cauliflower: 55, ghee: 8, salt: 1 }
  - id: tandoori-roti
    name: Tandoori roti
    portions: { roti: 55 }
    illustration: flatbread
    cookedWeightG: 55
    ingredients: { whole_wheat_flour: 42, salt: 0.5 }
  - id: ragi-roti
    name: Ragi roti
    synonyms: [nachni bhakri, finger millet roti]
    portions: { roti: 55 }
    illustration: flatbread
    cookedWeightG: 55
    ingredients: { millet_flour: 33, onion: 5, oil: 2, salt: 0.4 }
  - id: ragi-mudde
    name: Ragi mudde
    synonyms: [ragi ball]
    portions: { ball: 200 }
    illustration: rice_ball
    cookedWeightG: 200
    ingredients: { millet_flour: 60, salt: 0.5 }
  - id: rava-dosa
    name: Rava dosa
    portions: { dosa: 90 }
    illustration: flatbread
    cookedWeightG: 90
    ingredients: { semolina: 18, rice_flour: 18, flour: 6, onion: 10, oil: 7, salt: 0.8 }
  - id: puttu
    name: Puttu
    portions: { piece: 110 }
    illustration: cooked_rice
    cookedWeightG: 110
    ingredients: { rice_flour: 50, coconut: 15, salt: 0.5 }
  - id: kadai-paneer
    name: Kadai paneer
    synonyms: [paneer curry, paneer masala]
    portions: { katori: 150, bowl: 250, cup: 230 }
    illustration: curry_rice
    cookedWeightG: 550
    ingredients:
      { paneer: 200, green_pepper: 110, onion: 120, tomato: 200, oil: 25, garam_masala: 4, salt: 4 }
  - id: lauki-sabzi
    name: Lauki sabzi
    synonyms: [bottle gourd curry, dudhi sabzi]
    portions: { katori: 150, bowl: 250 }
    illustration: pot_of_food
    cookedWeightG: 480
    ingredients: { bottle_gourd: 450, onion: 60, tomato: 80, oil: 18, turmeric: 1, salt: 4 }
  - id: sabudana-khichdi
    name: Sabudana khichdi
    synonyms: [sago khichdi]
    portions: { plate: 200, katori: 120 }
    illustration: cooked_rice
    cookedWeightG: 400
    ingredients: { tapioca: 150, potato: 90, peanuts: 45, ghee: 20, salt: 3 }
  - id: gobi-manchurian
    name: Gobi Manchurian
    synonyms: [veg manchurian]
    portions: { plate: 200, katori: 130 }
    illustration: takeout_box
    cookedWeightG: 400
    ingredients:
      {
        cauliflower: 300,
        flour: 35,
        cornstarch: 30,
        oil: 40,
        onion: 50,
        soy_sauce: 18,
        ketchup: 30,
      }
  - id: chicken-65
    name: Chicken 65
    synonyms: [chilli chicken]
    portions: { serving: 150, piece: 25 }
    illustration: poultry_leg
    cookedWeightG: 300
    ingredients:
      { chicken_thigh: 350, yogurt: 30, cornstarch: 25, oil: 28, chili_powder: 4, salt: 4 }
  - id: chicken-kathi-roll
    name: Chicken kathi roll
    synonyms: [chicken roll, frankie]
    portions: { roll: 200 }
    illustration: burrito
    cookedWeightG: 200
    ingredients: { flour: 55, chicken_thigh: 95, egg: 25, onion: 25, oil: 15, salt: 2 }
  - id: kachori
    name: Kachori
    portions: { piece: 50 }
    illustration: stuffed_flatbread
    cookedWeightG: 50
    ingredients: { flour: 22, moong_dal: 8, oil: 12, salt: 0.6 }
  - id: roasted-chana
    name: Roasted chana
    synonyms: [roasted chickpeas, bhuna chana]
    portions: { handful: 30, katori: 100 }
    illustration: beans
    cookedWeightG: 96
    ingredients: { dry_chickpeas: 100, salt: 1 }
  - id: achar
    name: Achar
    synonyms: [indian pickle, mango pickle, lime pickle]
    portions: { tsp: 7, tbsp: 20 }
    illustration: jar
    cookedWeightG: 100
    ingredients: { mango: 70, oil: 16, salt: 10, chili_powder: 3, mustard_seeds: 2 }
  - id: rasmalai
    name: Rasmalai
    synonyms: [ras malai]
    portions: { piece: 70 }
    illustration: custard
    cookedWeightG: 280
    ingredients: { whole_milk: 480, sugar: 55, pistachios: 6 }
  - id: dahi-vada
    name: Dahi vada
    synonyms: [dahi bhalla]
    portions: { plate: 200, piece: 100 }
    illustration: bowl_with_spoon
    cookedWeightG: 200
    ingredients: { urad_dal: 32, yogurt: 110, oil: 10, tamarind: 6, sugar: 7, salt: 1.5 }
  - id: misal-pav
    name: Misal pav
    portions: { plate: 330 }
    illustration: pot_of_food
    cookedWeightG: 330
    ingredients:
      {
        moong_dal: 40,
        white_bread: 70,
        chickpea_flour: 15,
        onion: 35,
        tomato: 25,
        oil: 20,
        salt: 3,
      }
  - id: idiyappam
    name: Idiyappam
    synonyms: [string hoppers]
    portions: { piece: 45 }
    illustration: cooked_rice
    cookedWeightG: 45
    ingredients: { rice_flour: 18, salt: 0.2 }
  - id: khakhra
    name: Khakhra
    portions: { piece: 15 }
    illustration: flatbread
    cookedWeightG: 15
    ingredients: { whole_wheat_flour: 13, oil: 1.6, salt: 0.3 }
  - id: chikki
    name: Chikki
    synonyms: [peanut chikki, gajak]
    portions: { piece: 20 }
    illustration: candy
    cookedWeightG: 100
    ingredients: { peanuts: 52, brown_sugar: 48 }
  - id: shrikhand
    name: Shrikhand
    portions: { katori: 100 }
    illustration: bowl_with_spoon
    cookedWeightG: 100
    ingredients: { strained_yogurt: 70, sugar: 27, pistachios: 3 }
  - id: peda
    name: Peda
    synonyms: [milk peda]
    portions: { piece: 25 }
    illustration: candy
    cookedWeightG: 100
    ingredients: { milk_powder: 40, sugar: 35, ghee: 12 }
  - id: kulfi
    name: Kulfi
    portions: { stick: 70 }
    illustration: ice_cream
    cookedWeightG: 280
    ingredients: { whole_milk: 560, sugar: 45, pistachios: 12 }
  - id: chilli-paneer
    name: Chilli paneer
    portions: { plate: 200, katori: 130 }
    illustration: takeout_box
    cookedWeightG: 400
    ingredients:
      { paneer: 200, cornstarch: 20, green_pepper: 80, onion: 80, oil: 25, soy_sauce: 18 }
  - id: sprouts-salad
    name: Sprouts salad
    synonyms: [moong sprouts salad, sprouts chaat]
    portions: { bowl: 150, cup: 120 }
    illustration: green_salad
    cookedWeightG: 300
    ingredients: { moong_dal: 80, onion: 40, tomato: 50, lemon_juice: 10, salt: 2 }
