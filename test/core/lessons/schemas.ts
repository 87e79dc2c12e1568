import glyphMap from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import Joi from "joi";

import { ILLUSTRATION_HEIGHT, ILLUSTRATION_WIDTH } from "../../../src/models/illustration";
import { LESSON_SUBJECTS, PRACTICE_TYPES } from "../../../src/models/lesson";

const CHOICE_COUNT = 3;
const DOT_MARGIN = 20;
const MAX_AGE_WITH_PICTURES = 6;
const MIN_WORD_SEARCH_AGE = 6;

const id = Joi.string().pattern(/^[a-z]+(-[a-z]+)*$/);
const color = Joi.string().pattern(/^#[0-9A-F]{6}$/);
const icon = Joi.string().custom((name: string, helpers) =>
  name in glyphMap ? name : helpers.error("any.invalid"),
);
const age = Joi.number().integer().min(3).max(12);
const label = Joi.string().max(36);
const question = Joi.string().max(100).pattern(/\?$/);
const explanation = Joi.string().max(130);
const correctIndex = Joi.number().integer().min(0).less(CHOICE_COUNT);

const picture = Joi.alternatives(
  Joi.object({ kind: "icon", icon, color }),
  Joi.object({ kind: "count", icon, color, count: Joi.number().integer().min(1).max(9) }),
  Joi.object({ kind: "swatch", color }),
  Joi.object({ kind: "numeral", value: Joi.number().integer().min(0).max(999) }),
);

const point = Joi.object({
  x: Joi.number()
    .min(DOT_MARGIN)
    .max(ILLUSTRATION_WIDTH - DOT_MARGIN),
  y: Joi.number()
    .min(DOT_MARGIN)
    .max(ILLUSTRATION_HEIGHT - DOT_MARGIN),
});

const quizQuestion = Joi.object({
  question,
  choices: Joi.array()
    .items(Joi.object({ label, picture }))
    .length(CHOICE_COUNT)
    .unique("label")
    .unique("picture"),
  correctIndex,
  explanation,
});

const practiceDataSchemas = {
  jigsaw: Joi.object({ illustrationId: id }),
  dots: Joi.object({
    illustrationId: id,
    points: Joi.array()
      .items(point)
      .min(5)
      .max(24)
      .when("/minAge", { is: Joi.number().less(6), then: Joi.array().max(10) }),
  }),
  wordsearch: Joi.object({
    words: Joi.array()
      .items(Joi.string().pattern(/^[A-Z]{3,9}$/))
      .min(6)
      .max(8)
      .unique((first: string, second: string) => first.includes(second) || second.includes(first)),
  }),
  quiz: Joi.object({ questions: Joi.array().items(quizQuestion).min(3).max(4).unique("question") }),
};

export const lessonSchema = Joi.object({
  id,
  topic: Joi.string().max(32),
  subject: Joi.valid(...LESSON_SUBJECTS),
  icon,
  minAge: age.when("practiceType", {
    is: "wordsearch",
    then: Joi.number().min(MIN_WORD_SEARCH_AGE),
  }),
  maxAge: age.min(Joi.ref("minAge")),
  tip: Joi.string()
    .max(240)
    .when("minAge", { is: Joi.number().less(6), then: Joi.string().max(150) }),
  practiceType: Joi.valid(...PRACTICE_TYPES),
  practiceData: Joi.alternatives().conditional("practiceType", {
    switch: PRACTICE_TYPES.map((type) => ({ is: type, then: practiceDataSchemas[type] })),
  }),
  question,
  choices: Joi.array().items(label).length(CHOICE_COUNT).unique(),
  choicePictures: Joi.array()
    .items(picture)
    .length(CHOICE_COUNT)
    .unique()
    .when("minAge", { is: Joi.number().greater(MAX_AGE_WITH_PICTURES), then: Joi.optional() }),
  correctIndex,
  explanation,
  wrapUp: Joi.string().max(130),
  sourceUrls: Joi.array()
    .items(Joi.string().uri({ scheme: ["http", "https"] }))
    .min(1),
}).prefs({ presence: "required", convert: false });

const coordinate = Joi.number();
const length = Joi.number().positive();

const shapeStyle = Joi.object({
  fill: color.optional(),
  stroke: color.optional(),
  strokeWidth: length.optional(),
  opacity: length.max(1).optional(),
  transform: Joi.string()
    .pattern(/^((translate|rotate|scale)\([-\d. ]+\) ?)+$/)
    .optional(),
}).or("fill", "stroke");

const shape = Joi.alternatives(
  shapeStyle.keys({ type: "path", d: Joi.string().pattern(/^M[MLHVCSQTAZ\d .-]+$/i) }),
  shapeStyle.keys({ type: "circle", cx: coordinate, cy: coordinate, r: length }),
  shapeStyle.keys({ type: "ellipse", cx: coordinate, cy: coordinate, rx: length, ry: length }),
  shapeStyle.keys({
    type: "rect",
    x: coordinate,
    y: coordinate,
    width: length,
    height: length,
    rx: length.optional(),
  }),
);

export const illustrationSchema = Joi.object({
  id,
  description: Joi.string().max(100),
  // A jigsaw draws every shape once for each piece, so the count is limited.
  shapes: Joi.array().items(shape).min(1).max(80),
}).prefs({ presence: "required", convert: false });
