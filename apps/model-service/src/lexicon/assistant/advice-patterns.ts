import { MONTH } from '../../assistant/periods/period-words';
import { buildAlternation } from './request-patterns';

const MODAL = buildAlternation('should, shouldnt, shall, ought, must, might, would, wouldnt, could, supposed to');
const PRESENT_AUXILIARY = buildAlternation('is, isnt, am, are, arent, do, does, will');

/** Evaluative words. */
const VERDICT = buildAlternation(String.raw`good(?! morning| afternoon| evening| night), bad, badly, better, worse,
  (?:best|worst)(?! day| week| month| quarter| year| client| customer| paying), (?<!net )worth(?! of), worthwhile,
  ok, okay, alright, (?:wis|saf)e(?:r|st|ly)?, smart(?:er|est)?, (?:easi|quick|fast)est, sensible,
  (?:un)?reasonable, risky, (?:un)?healthy, (?:un)?realistic, (?:un)?necessary, (?:ir)?responsible, sustainable,
  acceptable, appropriate, decent, ideal, optimal, prudent, (?:the|all) right, wrong, mistake, problem, a waste,
  wasteful, justified, affordable, foolish, dumb, stupid, silly, crazy, sense`);

/** Words that compare an amount with an unstated standard. */
const DEGREE = buildAlternation(String.raw`too \w+, enough, a lot, high, low, normal, excessive\w*,
  over(?:spend|pay|do)\w*, wasting, (?:other|most) people`);

const ADVICE_WORD = buildAlternation(String.raw`advice, advise(?! me of), advisable, recommend\w*, suggest\w*,
  strateg(?:y|ies), guidance, opinions?, thoughts, your \w+ (?:on|of|about), pros and cons,
  (?:my|our) (?:options|chances), enough (?:to|for), afford`);

const FINANCE_TOPIC = buildAlternation(String.raw`invest\w*, stocks?, shares, etfs?, bonds?, crypto\w*, bitcoin,
  ethereum, funds?, 401 ?k, ira, isa, roth, pensions?, retire\w*, portfolio, mortgages?, refinanc\w*, loans?,
  debts?, borrow\w*, credit(?! card| limit), annuit(?:y|ies), gold, real estate, market, inflation, recession,
  deduct\w*, write off, taxed, taxable, bracket, financ\w*, wealth\w*, rich, broke, frugal, lease`);

const MONEY_WORD = buildAlternation(String.raw`money, cash, spend\w*, sav(?:e|ing|ings), budget\w*, income, earn\w*,
  salary, paycheck, raise, bonus, pay\w*, buy\w*, sell\w*, rent\w*, costs?, expenses?, bills?, prices?, cheaper,
  tax(?:es)?, vat, interest, dividends?, banks?, insurance, subscriptions?, spare, cut, cancel`);

const HABIT_VERB = buildAlternation(
  'spend, pay, make, making, earn, get, owe, buy, go, shop, eat, visit, order, have(?! to)',
);
const APP_VERB = buildAlternation('export, import, add, delete, remove, edit, change, scan, log, record, find, see');

function compilePatterns(sources: string[]): RegExp {
  return new RegExp(String.raw`\b(?:${sources.join('|')})\b`);
}

/** Sentence forms that never ask about recorded transactions. */
export const ADVICE_FORM_PATTERN = compilePatterns([
  // An obligation or a possibility. "How much can I spend" asks for a budget, and "can I get my total" for a figure.
  MODAL,
  String.raw`can (?:i|we) (?!(?:please )?(?:get|have) (?:an?|the|my|our|some|all|more)\b|(?:still )?spend(?! \W?\d)|${APP_VERB})\w+`,
  // A hypothesis
  'what (?:happens )?if|^(?:suppose|supposing|imagine|assuming)|will (?:i|we) .* if|if (?:i|we) .* will',
  // A method: "how do I save", "which subscriptions to cancel", "ways to earn"
  String.raw`how (?:do|does|can) (?:i|we|you|one|people) (?!${APP_VERB}|spend (?:my|our))\w+`,
  String.raw`(?:how|how much|what|where|when|whether|which \S+) to (?!${APP_VERB}|date)\w+`,
  '(?<!(?:on|in|for|from) )(?:tips?|tricks|ideas|steps|ways?) (?:to|for|on|about)',
  String.raw`(?:any|some|me|need) (?:\w+ )?(?:tips?|tricks|ideas|pointers)|find (?:me |us )?(?:some )?savings`,
  // An intention or a plan
  String.raw`(?:(?:i|we) (?:want|need|plan|hope|intend)|id like|(?:im|am|are) (?:trying|planning|hoping)) to (?!${APP_VERB}|get (?:an?|the|my)\b)\w+`,
  String.raw`(?:help|teach) (?:me|us) (?!${APP_VERB}|get (?:an?|the|my)\b|understand)\w+`,
  String.raw`(?:make|create|build|design)(?: me| us)? an? (?:\S+ )?budget|(?:me|us|need|make|create) an? (?:\S+ )?plan|^plan`,
  // An evaluation. "Did I spend too much last week" asks for that week's figure.
  String.raw`(?:(?:^|, )(?:${PRESENT_AUXILIARY}|was|were|did)|(?:is|was) (?:that|this|it)) .*\b${VERDICT}`,
  String.raw`(?:whats|wheres|whens|(?:what|which|where|when|how much)(?: \S+){0,3} (?:is|are|was|were)) (?:\S+ ){0,2}${VERDICT}`,
  String.raw`(?:(?:^|, )${PRESENT_AUXILIARY}|(?:am|do) i|(?:are|do) we|is that|how much is) (?:.* )?${DEGREE}`,
  String.raw`do you (?!have|support|understand|do|make)\w+`,
  '^(?:rate|grade|judge|critique|evaluate|assess|roast) (?:my|our)',
  `(?<!(?:spend|spent|pay|paid) (?:on|for) (?:\\w+ )?)${ADVICE_WORD}`,
]);

/** Marks a question about the user's own records or about the app, even if a word of it is unknown. */
export const HISTORY_FORM_PATTERN = compilePatterns([
  'did|(?:have|has|had) (?:i|we|my|our)|was|were|spent|paid|earned|bought',
  String.raw`(?<!^|if )(?:i|ive|we|weve) (?!need)\w+ed|(?:what|how much) (?:i|we) (?:spend|pay)`,
  '^(?:show|give|tell|get)(?: me| us)? (?:my|our|all)',
  `(?:last|this|past) (?:week|month|quarter)|last year|yesterday|(?:in|since) ${MONTH}`,
  'transactions?|purchases|payments|charges|total|breakdown|(?:over|under) budget|list (?:of )?(?:my|our|all|the)',
  '(?:whats|whens|(?:what|when|how much) (?:is|are)) (?:my|our)',
  String.raw`(?:what|where|how (?:much|many|often))(?: \S+)? (?:do|am|are|will) (?:i|we) (?:\w+ly |even |ever )?${HABIT_VERB}\w*`,
  `(?:^|how (?:do i|can i|to) )${APP_VERB}(?! me)`,
  String.raw`(?:am i|are we) .*(?:my|our) (?:\S+ )?budgets?`,
  '^(?:what|how) about|^how much (?:money )?(?:is|are|does|on|at|for)',
]);

/** Marks a money question or a deliberation. It counts only where `HISTORY_FORM_PATTERN` does not match. */
export const GENERAL_QUESTION_PATTERN = compilePatterns([
  FINANCE_TOPIC,
  VERDICT,
  DEGREE,
  String.raw`^${PRESENT_AUXILIARY} (?!there|you|that|this)\S+`,
  String.raw`(?:can|if) (?:i|we)|(?:i|we) need|think\w*|consider\w*|time to|or not`,
  // A sentence, a choice or a command with a money word, unlike the noun phrase "pizza spending"
  String.raw`^(?=.*\b(?:i|im|ive|we|me|you|your|how|what|whats|which|where|when|why|is|are|or)\b|\w+ (?:my|our) ).*\b${MONEY_WORD}`,
]);
