import type { SamplePost } from "./samplePost";

export const ENGLISH_POSTS: SamplePost[] = [
  {
    by: "layFollower",
    hoursAgo: 2,
    title: "While the kettle boiled",
    body: "I always said I had no time to practise. This morning I stood by the kettle and only watched the breath until it boiled. Four minutes, and they had been there every day.",
    link: { talk: "Mindfulness of Breathing", positionSec: 310 },
    reactions: { sadhu: 7, grateful: 3, inspired: 2 },
    comments: [
      {
        by: "listener",
        hoursAgo: 1.5,
        body: "Where do you feel the breath most clearly? I keep searching for the right place.",
        replies: [
          {
            by: "editor",
            hoursAgo: 0.7,
            body: "Wherever it is plainest to you is the right place. Choose one spot and stay with it for the whole sitting.",
          },
          { by: "beginner", hoursAgo: 0.4, body: "I had the same question. Thank you." },
        ],
      },
      { by: "laywoman", hoursAgo: 0.2, body: "සාධු! මමත් හෙට උදේ සිට එසේ කර බලනවා." },
    ],
  },
  {
    by: "listener",
    hoursAgo: 27,
    title: "The arrow I add myself",
    body: "My knee ached through the evening sitting. When I looked closely, the ache was small. What hurt was the story that I am getting too old for this.",
    link: { talk: "The Second Arrow", positionSec: 95 },
    reactions: { sadhu: 5, grateful: 2, inspired: 3 },
    comments: [
      {
        by: "teacher",
        hoursAgo: 25,
        body: "I moved to a chair at seventy. The mind did not notice the difference.",
        replies: [{ by: "listener", hoursAgo: 24.5, body: "That is a relief to hear." }],
      },
      { by: "nurse", hoursAgo: 5, body: "I see both arrows on the ward every night. Well put." },
    ],
  },
  {
    by: "beginner",
    hoursAgo: 52,
    title: "Sleepy every time I sit",
    body: "Ten minutes in, my head begins to nod. I sit after dinner, because that is when the house is quiet. What has helped you?",
    link: { talk: "The Five Hindrances", positionSec: 1260 },
    reactions: { sadhu: 2, grateful: 4 },
    comments: [
      {
        by: "teacher",
        hoursAgo: 50,
        body: "Try sitting before the meal instead of after it.",
        replies: [
          { by: "beginner", hoursAgo: 49, body: "The children are still awake then." },
          { by: "nurse", hoursAgo: 47, body: "Then keep your eyes half open, with a lamp lit." },
          { by: "layFollower", hoursAgo: 45, body: "Cold water on the face works for me." },
          {
            by: "editor",
            hoursAgo: 30,
            body: "You might walk for ten minutes first. And if the body is simply tired, rest is no failure.",
          },
          {
            by: "beginner",
            hoursAgo: 8,
            body: "I walked first last night, and stayed awake to the bell.",
          },
        ],
      },
    ],
  },
  {
    by: "nurse",
    hoursAgo: 98,
    body: "Before I open each door on my round, I stop for one breath and wish the person inside well. The round takes no longer, and I go home less tired.",
    link: { talk: "The Gift of Loving-kindness" },
    reactions: { sadhu: 6, grateful: 1, inspired: 5 },
    comments: [
      {
        by: "visitor",
        hoursAgo: 6,
        body: "Meditation cushions at half price, this week only. Ask me how to order.",
        report: { by: "teacher", reason: "spam", note: "This is an advertisement." },
      },
    ],
  },
  {
    by: "student",
    hoursAgo: 170,
    title: "Poya, far from home",
    body: "There is no temple in this town, and it was snowing. I lit a candle on my desk and listened to the talk my parents had heard that morning. It felt as if we sat in one hall.",
    reactions: { sadhu: 8, grateful: 2, inspired: 1 },
    comments: [{ by: "mother", hoursAgo: 165, body: "ඔබට තෙරුවන් සරණයි!" }],
  },
  {
    by: "listener",
    hoursAgo: 220,
    body: "I wrote a sharp reply to my brother, then left it unsent until morning. By morning there was nothing in it that needed saying.",
    link: { talk: "When Anger Visits", positionSec: 200 },
    reactions: { sadhu: 4, inspired: 2 },
  },
  {
    by: "visitor",
    hoursAgo: 3,
    status: "pending",
    title: "Where should I begin?",
    body: "A friend told me about these talks. Is there one that you would suggest hearing first?",
  },
];
