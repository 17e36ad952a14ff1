# Fictional people; the text is model-written. A plan is [title, weeks, priceUsd, description].
- id: priya
  name: Priya N.
  kind: dietitian
  rating: [4.9, 212]
  languages: [en, hi, ta]
  cuisines: [indian]
  specialties: [vegetarian, jain]
  headline: Home cooking, family portions and festival weeks, all in the plan.
  bio: I spent nine years in a hospital diabetes clinic, watching people get handed plans without a single dish they grew up with. We start from what your family already cooks, and change as little as we can.
  credentials: "Registered Dietitian, 2014\nMSc Clinical Nutrition"
  plans:
    - [
        Everyday balance,
        4,
        19,
        'A meal plan each week, a diary review on Fridays and replies within a day.',
      ]
    - [
        A season of change,
        12,
        49,
        'Three months of weekly plans, with help for travel, weddings and fasting days.',
      ]
- id: tunde
  name: Tunde O.
  kind: dietitian
  rating: [4.8, 164]
  languages: [en, yo]
  cuisines: [west_african]
  specialties: [halal]
  headline: Keep the jollof. We work on portions, protein and a steady routine.
  bio: Swallows, soups and party rice can all stay. I help you find the portion that leaves you satisfied, and a rhythm that survives a busy week.
  credentials: "Registered Dietitian, 2016\nBSc Human Nutrition"
  plans:
    - [
        Steady routine,
        4,
        15,
        'Weekly meal plans built on soups, beans and rice, with a check-in twice a week.',
      ]
- id: lucia
  name: Lucía M.
  kind: dietitian
  languages: [en, es]
  cuisines: [mexican, latin_american]
  headline: Quick weeknight meals for people who work shifts.
  bio: I worked nights as a hospital dietitian, so I know what 3 am hunger is like. We plan meals that you can cook in twenty minutes or carry with you.
  credentials: Registered Dietitian Nutritionist, 2019
  plans:
    - [First steps, 4, 0, 'One meal plan and a weekly check-in, to see whether coaching suits you.']
    - [Shift-proof eating, 4, 12, 'A plan for each rota, with batch cooking for your days off.']
- id: hana
  name: Hana S.
  kind: yoga
  rating: [4.9, 98]
  languages: [en, ja]
  cuisines: [japanese]
  specialties: [pescatarian]
  headline: Ten quiet minutes a day, for stiff backs and busy minds.
  bio: You don’t need to be flexible or own a mat. We build a short daily practice around your body, and bring the same attention to the table.
  credentials: "500-hour yoga teacher training, 2015\nCertificate in mindful eating"
  plans:
    - [
        Gentle mornings,
        4,
        9,
        'A ten-minute sequence that changes each week, with feedback on how it feels.',
      ]
- id: marco
  name: Marco D.
  kind: trainer
  rating: [4.7, 143]
  languages: [en, it]
  cuisines: [italian, mediterranean]
  headline: Get stronger at home with two dumbbells and plenty of pasta.
  bio: Three sessions a week, thirty minutes each. I coach beginners and people coming back after years away, and I make sure you eat enough to recover.
  credentials: "Certified strength and conditioning coach, 2012\nBSc Sport Science"
  plans:
    - [
        Strength at home,
        8,
        29,
        'A progressive programme, weekly adjustments and high-protein meal plans.',
      ]
    - [One-to-one intensive, 12, 119, 'Daily check-ins and a programme rewritten every week.']
- id: layla
  name: Layla H.
  kind: nutritionist
  rating: [4.8, 87]
  languages: [en, ar, fr]
  cuisines: [middle_eastern, mediterranean]
  specialties: [halal]
  headline: Generous tables, Ramadan included, without feeling heavy afterwards.
  bio: Hospitality matters and nobody should have to refuse their mother’s cooking. I help you enjoy shared meals and plan suhoor and iftar that carry you through the day.
  credentials: MSc Public Health Nutrition, 2017
  plans:
    - [
        The shared table,
        4,
        19,
        'Weekly plans for the whole household and a strategy for each gathering.',
      ]
- id: minjun
  name: Min-jun K.
  kind: trainer
  rating: [4.6, 58]
  languages: [en, ko]
  cuisines: [korean, japanese]
  headline: Gaining weight is hard too. Lift, eat and sleep your way there.
  bio: I was underweight until my mid-twenties. I help people with small appetites add food without feeling stuffed, and turn it into muscle.
  credentials: Certified personal trainer, 2018
  plans:
    - [Build up, 8, 29, 'A three-day gym programme and meal plans with easy extra calories.']
- id: mei
  name: Mei L.
  kind: dietitian
  rating: [4.9, 76]
  languages: [en, zh]
  cuisines: [chinese, southeast_asian]
  specialties: [gluten_free, shellfish_free]
  headline: Allergy-safe versions of the dishes you miss most.
  bio: Soy sauce, oyster sauce and wheat turn up everywhere. I show you the swaps that keep the flavour, and what to ask when you eat out.
  credentials: "Accredited Practising Dietitian, 2013\nGraduate certificate in food allergy"
  plans:
    - [Safe and delicious, 4, 29, 'A pantry review, weekly plans and help with reading labels.']
    - [
        Full reset,
        12,
        79,
        'Twelve weeks of plans and symptom tracking, alongside your doctor’s advice.',
      ]
- id: noa
  name: Noa B.
  kind: nutritionist
  rating: [4.7, 41]
  languages: [en, fr]
  cuisines: [middle_eastern, american]
  specialties: [kosher, vegan]
  headline: Plant-based eating with enough protein and no lectures.
  bio: Whether you want two meatless days or seven, we make sure the meals are filling and the iron, calcium and B12 are covered.
  credentials: BSc Nutritional Sciences, 2018
  plans:
    - [More plants, 4, 15, 'Weekly plans, one new staple at a time, and a simple supplement check.']
- id: camila
  name: Camila F.
  kind: trainer
  rating: [4.8, 120]
  languages: [pt, es, en]
  cuisines: [latin_american]
  headline: From the sofa to your first 5K, fuelled by rice and beans.
  bio: We begin with walking. Most of my runners are over forty and swore they would never run, and nearly all of them still do.
  credentials: "Degree in Physical Education, 2011\nCertified running coach"
  plans:
    - [Walk first, 4, 0, 'A daily walking goal and a message from me every Monday.']
    - [Your first 5K, 12, 29, 'Three short runs a week and advice on what to eat around them.']
- id: linh
  name: Linh T.
  kind: nutritionist
  rating: [4.5, 23]
  languages: [en, vi]
  cuisines: [southeast_asian]
  specialties: [dairy_free]
  headline: Eating well on a student budget, with one pot and a rice cooker.
  bio: Good food doesn’t have to cost much. My plans reuse ingredients through the week, so very little ends up in the bin.
  credentials: BSc Food and Nutrition, 2021
  plans:
    - [Budget bowls, 4, 9, 'A weekly plan and a short grocery list that fits a small kitchen.']
- id: arjun
  name: Arjun V.
  kind: yoga
  rating: [4.7, 66]
  languages: [en, hi, bn]
  cuisines: [indian]
  specialties: [vegetarian]
  headline: Breath and movement for better sleep and calmer evenings.
  bio: Late-night snacking is often tiredness or stress. We work on winding down, so that evenings feel easier and mornings start better.
  credentials: Diploma in Yoga Therapy, 2010
  plans:
    - [
        Calmer evenings,
        8,
        15,
        'A short bedtime practice and weekly reflections on sleep and appetite.',
      ]
- id: denise
  name: Denise W.
  kind: dietitian
  rating: [4.8, 189]
  languages: [en]
  cuisines: [american, mexican]
  specialties: [nut_free]
  headline: Done with dieting? Let’s make food simple again.
  bio: I have spent twenty years helping people who have tried every diet. We focus on regular meals, heart health and comfort food that loves you back.
  credentials: "Registered Dietitian Nutritionist, 2005\nCertified diabetes educator"
  plans:
    - [Food without rules, 8, 49, 'Twice-weekly conversations and flexible plans for real life.']
- id: eleni
  name: Eleni P.
  kind: nutritionist
  rating: [4.6, 34]
  languages: [en, el, de]
  cuisines: [mediterranean, italian]
  specialties: [pescatarian]
  headline: Beans, greens and olive oil, for energy through menopause.
  bio: Bodies change in midlife and old habits stop working. I help you protect muscle and bone with the food my grandmother cooked.
  credentials: MSc Nutrition and Metabolism, 2009
  plans:
    - [
        Midlife Mediterranean,
        4,
        19,
        'Weekly plans with protein and calcium in mind, and a weekly check-in.',
      ]
- id: amara
  status: pending
  name: Amara C.
  kind: nutritionist
  languages: [en, fr, sw]
  cuisines: [west_african, mediterranean]
  specialties: [vegan]
  headline: Simple, nourishing meals for new parents who have no time.
  bio: I run a community nutrition programme for young families. I’d like to help parents eat properly in the first year, with meals that can be cooked one-handed.
  credentials: "BSc Nutrition, 2018\nRegistered Associate Nutritionist no. 00000"
  plans: []
