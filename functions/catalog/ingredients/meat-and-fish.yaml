meat_fish:
  chicken_breast: { name: Chicken breast, sr28: '05062', tags: [poultry] }
  chicken_thigh: { name: Boneless chicken thighs, sr28: '05096', tags: [poultry] }
  chicken_with_skin: { name: Chicken thighs with skin, sr28: '05091', tags: [poultry] }
  chicken_wings: { name: Chicken wings, sr28: '05100', tags: [poultry] }
  ground_chicken: { name: Ground chicken, sr28: '05332', tags: [poultry] }
  ground_turkey: { name: Lean ground turkey, sr28: '05665', tags: [poultry] }
  sliced_turkey: { name: Sliced turkey breast, sr28: '07081', tags: [poultry] }
  duck: { name: Duck, sr28: '05139', tags: [poultry] }
  ground_beef: { name: Lean ground beef, sr28: '23472', tags: [beef] }
  ground_beef_regular: { name: Ground beef, sr28: '23572', tags: [beef] }
  beef_sirloin: { name: Sirloin steak, sr28: '23611', tags: [beef] }
  flank_steak: { name: Flank steak, sr28: '23656', tags: [beef] }
  stewing_beef: { name: Stewing beef, sr28: '23093', tags: [beef] }
  lamb: { name: Lean lamb, sr28: '17059', tags: [lamb_or_goat] }
  ground_lamb: { name: Ground lamb, sr28: '17224', tags: [lamb_or_goat] }
  goat: { name: Goat meat, sr28: '17168', tags: [lamb_or_goat] }
  pork_tenderloin: { name: Pork tenderloin, sr28: '10060', tags: [pork] }
  pork_chop: { name: Boneless pork chops, sr28: '10062', tags: [pork] }
  pork_shoulder: { name: Pork shoulder, sr28: '10072', tags: [pork] }
  pork_belly: { name: Pork belly, sr28: '10005', tags: [pork] }
  ground_pork: { name: Ground pork, sr28: '10972', tags: [pork] }
  bacon: { name: Bacon, sr28: '10123', unit: [slice, 28], tags: [pork] }
  ham: { name: Sliced ham, sr28: '07028', tags: [pork] }
  chorizo: { name: Chorizo, sr28: '07019', tags: [pork, beef, allium, dairy, soy] }
  pork_sausage: { name: Italian pork sausage, sr28: '07036', tags: [pork, allium, gluten] }
  salmon: { name: Salmon fillet, sr28: '15236', tags: [fish] }
  smoked_salmon: { name: Smoked salmon, sr28: '15077', tags: [fish] }
  cod: { name: Cod fillet, sr28: '15015', tags: [fish] }
  tilapia: { name: Tilapia fillet, sr28: '15261', tags: [fish] }
  snapper: { name: Snapper fillet, sr28: '15101', tags: [fish] }
  mackerel: { name: Mackerel fillet, sr28: '15046', tags: [fish] }
  tuna_steak: { name: Tuna steak, sr28: '15127', tags: [fish] }
  catfish: { name: Catfish fillet, sr28: '15234', tags: [fish, scaleless_fish] }
  salt_cod: { name: Salt cod, sr28: '15018', tags: [fish] }
  shrimp: { name: Peeled shrimp, sr28: '15270', tags: [shellfish] }
  squid: { name: Squid, sr28: '15175', tags: [shellfish] }
  mussels: { name: Shelled mussels, sr28: '15164', tags: [shellfish] }
  clams: { name: Shelled clams, sr28: '15157', tags: [shellfish] }
  crab: { name: Crab meat, sr28: '15139', tags: [shellfish] }
