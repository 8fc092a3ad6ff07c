import { formatShare } from '../../basis/share';
import { formatDate } from '../../dates';
import { FILING_STATUS_LABELS } from '../../records/filing-status';
import type { Property } from '../../records/property';
import type { Residence } from '../../records/sale-circumstances';
import { ABSENCE_REASONS, MOVING_REASONS } from '../../sale/circumstance-kinds';
import { isOwnershipUseMet } from '../../sale/exclusion';
import { filingStatusAt } from '../../sale/household';
import type { Sale } from '../../sale/sale-result';
import type { Html } from '../html';
import { amount, factTable, type Fact } from './worksheet-table';

/** The facts that the estimate rests on, so that an accountant can check them. */
export function renderSaleAnswers(property: Property, sale: Sale): Html {
  const { saleDate, salePriceCents, circumstances: answers } = sale;
  const { spouseResidence: spouse, priorSaleDate, spousePriorSaleDate, separateUnit: unit } = answers;
  return factTable([
    ['Sale price', amount(salePriceCents)],
    ['Filing status in the year of the sale', FILING_STATUS_LABELS[filingStatusAt(property, saleDate)]],
    ['Confirmed 2 of the last 5 years of ownership and use', yesOrNo(isOwnershipUseMet(property, sale))],
    ['Time rented out or away, on record', answers.residence.absences.length === 0 && 'None'],
    ...residenceFacts('Owner', answers.residence),
    ['Spouse lived there', spouse && yesOrNo(spouse.livedThere)],
    ['Spouse became an owner', spouse && spouse.ownedSinceDate && formatDate(spouse.ownedSinceDate)],
    ...(spouse ? residenceFacts('Spouse', spouse) : []),
    ['Last sale on which gain was excluded', priorSaleDate ? formatDate(priorSaleDate) : 'None in the last two years'],
    ['Spouse’s last sale on which gain was excluded', spousePriorSaleDate && formatDate(spousePriorSaleDate)],
    ['Reason for moving', answers.movingReason && MOVING_REASONS[answers.movingReason].label],
    ['Claimed a home office', yesOrNo(answers.homeOffice)],
    ['Separate unit’s share of the property', unit && formatShare(unit.share)],
    ['Separate unit’s own cost', unit && unit.costCents !== null && amount(unit.costCents)],
    ['Form 1099-S received', answers.received1099S === null ? 'Not sure' : yesOrNo(answers.received1099S)],
    ['Income in that year, without the sale', answers.incomeCents !== null && amount(answers.incomeCents)],
  ]);
}

function residenceFacts(who: string, { movedInDate, absences }: Residence): Fact[] {
  return [
    [`${who} moved in`, movedInDate && formatDate(movedInDate)],
    ...absences.map(({ reason, fromDate, toDate }): Fact => {
      const period = `${formatDate(fromDate)} to ${toDate === null ? 'the sale' : formatDate(toDate)}`;
      return [`${who} lived elsewhere`, `${ABSENCE_REASONS[reason].label}: ${period}`];
    }),
  ];
}

function yesOrNo(answer: boolean): string {
  return answer ? 'Yes' : 'No';
}
