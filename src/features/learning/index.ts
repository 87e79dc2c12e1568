export { LearningTopicList } from "./components/LearningTopicList";
export { TodayLearningCard } from "./components/TodayLearningCard";
export { useIsLearningAvailable } from "./hooks/useIsLearningAvailable";
export { ActivityScreen } from "./screens/ActivityScreen";
