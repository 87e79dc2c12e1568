import farmAnimals from "../../../assets/lessons/farm-animals.json";
import planets from "../../../assets/lessons/planets.json";
import seaTurtles from "../../../assets/lessons/sea-turtles.json";
import stars from "../../../assets/lessons/stars.json";

export const lessonFiles: readonly unknown[] = [farmAnimals, planets, seaTurtles, stars];
