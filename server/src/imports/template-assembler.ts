import {
  type Condition,
  createRule,
  type Field,
  MAX_NAME_LENGTH,
  MAX_OPTION_COUNT,
  MAX_SECTION_COUNT,
  MAX_TEXT_LENGTH,
  MAX_UNIT_LENGTH,
  type Section,
} from '@rondel/domain';
import type { ImportContext } from './import-context.js';
import { ImportRefusal } from './import-refusal.js';
import type { ImportedTemplate } from './imports.schemas.js';
import type { SourceRow } from './readers/source-sheet.js';

export type FieldInput = Omit<Field, 'id'>;

/** Fields that are added with the same object share a section. */
export interface SectionHeading {
  row: SourceRow;
  /** Blank for the default title. */
  title: string;
  visibleIf?: Condition;
}

/** Builds one template within the limits that saving enforces. It and its sections exist from their first field. */
export class TemplateAssembler {
  private template: ImportedTemplate | undefined;
  private readonly sections = new Map<SectionHeading, Section>();
  private fieldCount = 0;

  constructor(
    private readonly context: ImportContext,
    private readonly name: string,
    private readonly isNestedOnly = false,
  ) {}

  /** Undefined until a field is added. */
  get templateId(): string | undefined {
    return this.template?.id;
  }

  hasSection(heading: SectionHeading): boolean {
    return this.sections.has(heading);
  }

  addField(heading: SectionHeading, row: SourceRow, input: FieldInput): Field {
    const { context } = this;
    this.fieldCount += 1;
    const field: Field = {
      id: `field${this.fieldCount}`,
      ...input,
      label: context.limitText(row, input.label, MAX_TEXT_LENGTH),
      helpText: input.helpText
        ? context.limitText(row, input.helpText, MAX_TEXT_LENGTH)
        : undefined,
      unit: input.unit ? context.limitText(row, input.unit, MAX_UNIT_LENGTH) : undefined,
      options: input.type === 'choice' ? this.limitOptions(row, input) : undefined,
    };
    this.ensureSection(heading).fields.push(field);
    return field;
  }

  addRule(row: SourceRow, condition: Condition, actionTitle: string): void {
    const { rules } = this.ensureTemplate();
    const title = this.context.limitText(row, actionTitle, MAX_NAME_LENGTH);
    rules.push(createRule(`rule${rules.length + 1}`, condition, title));
  }

  private limitOptions(row: SourceRow, { label, options = [] }: FieldInput): string[] {
    if (options.length === 0) {
      this.context.addWarning('missing_options', row, label);
    } else if (options.length > MAX_OPTION_COUNT) {
      this.context.addWarning('content_truncated', row, options.join(', '));
    }
    return options
      .slice(0, MAX_OPTION_COUNT)
      .map(option => this.context.limitText(row, option, MAX_NAME_LENGTH));
  }

  private ensureTemplate(): ImportedTemplate {
    this.template ??= this.context.addTemplate(
      this.name.slice(0, MAX_NAME_LENGTH),
      this.isNestedOnly,
    );
    return this.template;
  }

  private ensureSection(heading: SectionHeading): Section {
    const existingSection = this.sections.get(heading);
    if (existingSection) {
      return existingSection;
    }
    const { sections } = this.ensureTemplate();
    if (sections.length === MAX_SECTION_COUNT) {
      throw new ImportRefusal('too_many_sections');
    }
    const title = heading.title || this.context.titles.section;
    const section: Section = {
      id: `section${sections.length + 1}`,
      title: this.context.limitText(heading.row, title, MAX_NAME_LENGTH),
      visibleIf: heading.visibleIf,
      fields: [],
    };
    sections.push(section);
    this.sections.set(heading, section);
    return section;
  }
}
