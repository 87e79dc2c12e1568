export { AnswerPicture } from "./AnswerPicture";
export { Illustration } from "./Illustration";
export { IllustrationShapes } from "./IllustrationShapes";
