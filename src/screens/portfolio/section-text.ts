// The screen, the shared text and the report name their sections alike.

export const SECTION_TITLES = {
  path: "مساري المهني",
  result: "ميولي",
  goals: "أهدافي",
  plans: "خططي",
  favourites: "المهن المفضلة",
  stages: "ملخصات المراحل",
  strengths: "نقاط قوتي",
  reflections: "إجاباتي الشخصية",
};

export const EMPTY_LINES = {
  path: "لم أختر مساري بعد.",
  result: "لم أكمل مقياس الميول بعد.",
  goals: "لم أكتب هدفًا بعد.",
  plans: "لم أضع خطة بعد.",
  favourites: "لم أضف مهنة إلى المفضلة بعد.",
  stages: "يظهر هنا ملخص كل مرحلة أنهيها.",
  strengths: "لم أحدد نقاط قوتي بعد.",
};
