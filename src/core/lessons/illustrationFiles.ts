import seaTurtle from "../../../assets/illustrations/sea-turtle.json";
import star from "../../../assets/illustrations/star.json";

export const illustrationFiles: readonly unknown[] = [seaTurtle, star];
