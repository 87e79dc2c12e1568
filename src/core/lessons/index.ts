export { findLesson, getIllustration, listLessons } from "./catalogue";
export { hasSuitableLesson, recordLessonStart, selectLesson } from "./selection";
export { listTopics } from "./topics";
