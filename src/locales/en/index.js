import admin from "./admin.json";
import auth from "./auth.json";
import cards from "./cards.json";
import chats from "./chats.json";
import common from "./common.json";
import documents from "./documents.json";
import forms from "./forms.json";
import media from "./media.json";
import more from "./more.json";
import news from "./news.json";
import notifications from "./notifications.json";
import outbox from "./outbox.json";
import people from "./people.json";
import planner from "./planner.json";
import questions from "./questions.json";
import search from "./search.json";
import staffImport from "./staffImport.json";
import surveys from "./surveys.json";
import translation from "./translation.json";
import trust from "./trust.json";

export default [
  admin,
  auth,
  cards,
  chats,
  common,
  documents,
  forms,
  media,
  more,
  news,
  notifications,
  outbox,
  people,
  planner,
  questions,
  search,
  staffImport,
  surveys,
  translation,
  trust,
];
