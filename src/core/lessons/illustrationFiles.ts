import aeroplane from "../../../assets/illustrations/aeroplane.json";
import bat from "../../../assets/illustrations/bat.json";
import butterfly from "../../../assets/illustrations/butterfly.json";
import cat from "../../../assets/illustrations/cat.json";
import fireEngine from "../../../assets/illustrations/fire-engine.json";
import fish from "../../../assets/illustrations/fish.json";
import frog from "../../../assets/illustrations/frog.json";
import heart from "../../../assets/illustrations/heart.json";
import honeybee from "../../../assets/illustrations/honeybee.json";
import hotAirBalloon from "../../../assets/illustrations/hot-air-balloon.json";
import iceCream from "../../../assets/illustrations/ice-cream.json";
import kite from "../../../assets/illustrations/kite.json";
import leaf from "../../../assets/illustrations/leaf.json";
import lighthouse from "../../../assets/illustrations/lighthouse.json";
import octopus from "../../../assets/illustrations/octopus.json";
import owl from "../../../assets/illustrations/owl.json";
import penguins from "../../../assets/illustrations/penguins.json";
import rainbow from "../../../assets/illustrations/rainbow.json";
import rocket from "../../../assets/illustrations/rocket.json";
import saturn from "../../../assets/illustrations/saturn.json";
import seaTurtle from "../../../assets/illustrations/sea-turtle.json";
import sharingBears from "../../../assets/illustrations/sharing-bears.json";
import shark from "../../../assets/illustrations/shark.json";
import star from "../../../assets/illustrations/star.json";
import sun from "../../../assets/illustrations/sun.json";
import threeDucks from "../../../assets/illustrations/three-ducks.json";
import tooth from "../../../assets/illustrations/tooth.json";
import umbrella from "../../../assets/illustrations/umbrella.json";
import volcano from "../../../assets/illustrations/volcano.json";
import whale from "../../../assets/illustrations/whale.json";

export const illustrationFiles: readonly unknown[] = [
  aeroplane,
  bat,
  butterfly,
  cat,
  fireEngine,
  fish,
  frog,
  heart,
  honeybee,
  hotAirBalloon,
  iceCream,
  kite,
  leaf,
  lighthouse,
  octopus,
  owl,
  penguins,
  rainbow,
  rocket,
  saturn,
  seaTurtle,
  sharingBears,
  shark,
  star,
  sun,
  threeDucks,
  tooth,
  umbrella,
  volcano,
  whale,
];
