export const legal = {
  terms: {
    title: 'Terms of use',
    summary: 'Sorrel is for adults. Be kind to other members, and share only what is yours.',
    sections: [
      {
        heading: 'Your account',
        body: 'You need to be 18 or older. Keep your sign-in details to yourself. You can export your data or delete your account in Settings at any time.',
      },
      {
        heading: 'What you share',
        body: 'Recipes, photos and comments stay yours. By publishing them you let Sorrel show them to other members, who may save and cook your recipes. Share only what you made or have permission to use.',
      },
      {
        heading: 'Community rules',
        body: 'There is no place here for harassment, hate, shaming, spam, sexual content or anything that promotes disordered eating. You can report and block people. Moderators may remove content and suspend accounts that break these rules.',
      },
      {
        heading: 'Coaches and paid plans',
        body: 'Coaches are independent and responsible for their own advice. You see a plan’s price, length and renewal terms before you buy. Your app store handles payment, cancellation and refunds.',
      },
      {
        heading: 'Estimates',
        body: 'Targets, nutrition values and photo results are estimates, and can be wrong or out of date. Sorrel is not medical care. The health notice is part of these terms.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    summary: 'Your diary is yours. Sorrel shows no ads and does not sell your data.',
    sections: [
      {
        heading: 'What we keep',
        body: 'Your e-mail address, your phone number if you add one, your profile, and what you log: food, water, weight, steps and workouts. We also keep your plans, recipes, comments, likes, messages, class bookings, purchases, reports and blocks, and a coach application if you make one.',
      },
      {
        heading: 'Where it lives',
        body: 'On this phone, and in your account on Google Firebase, so that it reaches your other phones. Signing out removes your diary from this phone.',
      },
      {
        heading: 'Meal photos',
        body: 'Meal photos are kept on your phone, not in your account. Only with your permission, a photo and your cuisines pass through our server to the image-analysis service that we name when we ask. Our server does not store the photo. You can withdraw the permission in Settings.',
      },
      {
        heading: 'Who can see it',
        body: 'Other members see your name beside the recipes and comments that you publish, never your e-mail address or phone number. Anyone with the link to a published photo can open it. Moderators see coach applications and content that has been reported, including a reported message.',
      },
      {
        heading: 'Your coach',
        body: 'During a plan, your coach sees your name, goal, targets, cuisines and restrictions, and can keep private notes. They see your diary and weight only while you allow it. Your chat is stored on our server and is not end-to-end encrypted.',
      },
      {
        heading: 'Steps',
        body: 'Sorrel reads daily step counts only from the sources that you connect. You can disconnect them in Settings. For Fitbit, our server keeps an access token until you do.',
      },
      {
        heading: 'E-mail, notifications and classes',
        body: 'Our mail provider gets your address to deliver sign-in codes. If you allow notifications, we keep a token for your phone and send them through Apple or Google. A live class plays from the coach’s video service, which sees your IP address.',
      },
      {
        heading: 'Crash reports',
        body: 'If the app crashes, a technical report goes to Firebase Crashlytics. It contains nothing from your diary.',
      },
      {
        heading: 'Export and deletion',
        body: 'You can export your data or delete your account in Settings. Public recipes go at once, and everything else within 30 days. We keep only purchase transaction numbers and moderation decisions, without your name or content. A member who saved one of your recipes keeps their copy, without your name.',
      },
    ],
  },
  health: {
    title: 'Health notice',
    summary: 'Sorrel offers general guidance. It does not diagnose or treat any condition.',
    sections: [
      {
        heading: 'When to ask a professional first',
        body: 'Talk to a doctor or dietitian before changing how you eat or exercise if you are pregnant or breastfeeding, take medication, or have a condition such as diabetes, kidney disease or heart disease.',
      },
      {
        heading: 'If tracking feels heavy',
        body: 'Counting is not right for everyone. If you have or have had an eating disorder, or logging makes you anxious, please pause and talk to someone you trust or a health professional.',
      },
      {
        heading: 'Allergies and restrictions',
        body: 'Filters work from listed ingredients. They cannot know about traces, substitutions or certification. Always check the label or ask the kitchen.',
      },
      {
        heading: 'Numbers are estimates',
        body: 'Your targets come from a population formula, and your own needs may differ. Never use Sorrel’s values to dose insulin or other medication.',
      },
    ],
  },
} as const;
