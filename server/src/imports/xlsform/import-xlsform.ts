import { type Condition, MAX_NESTING_DEPTH } from '@rondel/domain';
import type { ImportContext } from '../import-context.js';
import { joinCells, collapseWhitespace } from '../readers/source-sheet.js';
import { type FieldInput, type SectionHeading, TemplateAssembler } from '../template-assembler.js';
import { parseBoolean } from '../vocabulary.js';
import { parseConstraint, parseRelevant, type Question } from './expressions.js';
import { readQuestionType } from './question-types.js';
import { buildSurveyTree, type SurveyNode } from './survey-tree.js';
import type { SheetRecord, XlsForm } from './xlsform-sheets.js';

const IMPORTED_KEYS = ['type', 'name', 'label', 'hint', 'required', 'relevant', 'constraint'];
/** These change how a question behaves, so each use is reported. Other columns are reported once. */
const BEHAVIOUR_KEYS = [
  'calculation',
  'choicefilter',
  'default',
  'readonly',
  'repeatcount',
  'trigger',
  'parameters',
];

/** Where questions go: a template, and the group within it. */
interface Scope {
  assembler: TemplateAssembler;
  /** The template's questions so far, by name. */
  questions: Map<string, Question>;
  depth: number;
  title: string;
  visibleIf?: Condition;
}

function getLabel({ row, values }: SheetRecord): string {
  return collapseWhitespace(values.get('label') ?? values.get('name') ?? joinCells(row));
}

class SurveyImporter {
  constructor(
    private readonly context: ImportContext,
    private readonly choices: SheetRecord[],
  ) {}

  /** Returns the id of the new template, or undefined when none of `nodes` is supported. */
  addTemplate(name: string, nodes: SurveyNode[], depth: number): string | undefined {
    const assembler = new TemplateAssembler(this.context, name, depth > 1);
    this.addNodes({ assembler, questions: new Map(), depth, title: '' }, nodes);
    return assembler.templateId;
  }

  private addNodes(scope: Scope, nodes: SurveyNode[]): void {
    let heading: SectionHeading | undefined;
    for (const node of nodes) {
      heading ??= { row: node.row, title: scope.title, visibleIf: scope.visibleIf };
      if (node.kind === 'question') {
        this.addQuestion(scope, heading, node);
      } else if (node.kind === 'repeat' && scope.depth < MAX_NESTING_DEPTH) {
        this.addRepeat(scope, heading, node);
      } else {
        this.addGroup(scope, node);
        // Questions after a group start another section, to keep their order.
        heading = undefined;
      }
    }
  }

  private addGroup(scope: Scope, node: SurveyNode): void {
    if (node.kind === 'repeat') {
      this.context.addWarning('repeat_too_deep', node.row, getLabel(node));
    }
    const hint = node.values.get('hint');
    if (hint) {
      this.context.addWarning('cell_ignored', node.row, hint);
    }
    // A section has one condition, so an inner group cannot add to that of its outer group.
    const visibleIf = this.readExpression(node, 'relevant', text =>
      scope.visibleIf ? undefined : parseRelevant(text, scope.questions),
    );
    const title = [scope.title, getLabel(node)].filter(Boolean).join(' › ');
    this.addNodes({ ...scope, title, visibleIf: scope.visibleIf ?? visibleIf }, node.children);
  }

  private addRepeat(scope: Scope, heading: SectionHeading, node: SurveyNode): void {
    const nestedTemplateId = this.addTemplate(getLabel(node), node.children, scope.depth + 1);
    if (!nestedTemplateId) {
      this.context.addWarning('row_skipped', node.row, joinCells(node.row));
      return;
    }
    scope.assembler.addField(heading, node.row, {
      ...this.readCommonSettings(scope, node),
      type: 'nested',
      nestedTemplateId,
      isRepeating: true,
    });
  }

  private addQuestion(scope: Scope, heading: SectionHeading, node: SurveyNode): void {
    const { row, values } = node;
    const questionType = readQuestionType(node, this.choices);
    const description = [values.get('type'), values.get('label') ?? values.get('name')]
      .filter(Boolean)
      .join(': ');
    if (!questionType) {
      this.context.addWarning(
        values.has('type') && values.size > 1 ? 'unsupported_type' : 'row_skipped',
        row,
        description || joinCells(row),
      );
      return;
    }
    if (questionType.isApproximate) {
      this.context.addWarning('approximated_type', row, description);
    }
    const field = scope.assembler.addField(heading, row, {
      ...this.readCommonSettings(scope, node),
      ...this.readExpression(node, 'constraint', text => parseConstraint(text, questionType)),
      type: questionType.type,
      options: [...(questionType.answersByName?.values() ?? [])],
    });
    scope.questions.set(values.get('name') ?? field.id, { ...questionType, field });
  }

  private readCommonSettings(scope: Scope, node: SurveyNode): Omit<FieldInput, 'type'> {
    const label = getLabel(node);
    const helpText = node.values.get('hint');
    for (const text of [label, helpText]) {
      if (text?.includes('${')) {
        this.context.addWarning('unsupported_expression', node.row, text);
      }
    }
    return {
      label,
      helpText,
      required:
        this.readExpression(node, 'required', text =>
          text.includes('${') ? undefined : parseBoolean(text),
        ) ?? false,
      visibleIf: this.readExpression(node, 'relevant', text =>
        parseRelevant(text, scope.questions),
      ),
    };
  }

  /** Returns undefined for a blank cell, and also, with a warning, when `parseText` does. */
  private readExpression<Value>(
    { row, values }: SheetRecord,
    key: string,
    parseText: (text: string) => Value | undefined,
  ): Value | undefined {
    const text = values.get(key);
    const value = text === undefined ? undefined : parseText(collapseWhitespace(text));
    if (text !== undefined && value === undefined) {
      this.context.addWarning('unsupported_expression', row, `${key}: ${text}`);
    }
    return value;
  }
}

function reportUnusedContent(context: ImportContext, { survey, otherSheets }: XlsForm): void {
  const ignoredHeadings = new Set<string>();
  for (const { row, values } of survey.records) {
    for (const [key, value] of values) {
      const heading = survey.header.cells[survey.keys.indexOf(key)];
      if (!heading) {
        context.addWarning('cell_ignored', row, value);
      } else if (BEHAVIOUR_KEYS.includes(key)) {
        context.addWarning('unsupported_expression', row, `${heading}: ${value}`);
      } else if (!IMPORTED_KEYS.includes(key)) {
        ignoredHeadings.add(heading);
      }
    }
  }
  ignoredHeadings.forEach(heading => context.addWarning('column_ignored', survey.header, heading));
  otherSheets.forEach(({ name, rows }) => context.reportNoQuestions(rows, name ?? ''));
}

/** Groups become sections, and repeats become nested templates. */
export function importXlsForm(context: ImportContext, form: XlsForm, defaultName: string): void {
  const nodes = buildSurveyTree(context, form.survey.records);
  const name = form.title ?? defaultName;
  if (!new SurveyImporter(context, form.choices).addTemplate(name, nodes, 1)) {
    context.reportNoQuestions([form.survey.header], name);
  }
  reportUnusedContent(context, form);
}
