import { i18n } from '../../../i18n/i18n';
import type { DateFormatter } from '../../../utils/dateFormatter';
import { formatAnswer, getAnswer, isAnswerBlank } from '../../forms/answers';
import type { ConsentWithdrawal, FormFlag, SignedFormResponse } from '../../forms/formResponse';
import type { DocumentContext } from '../documentContext';
import { listIdentityFacts, renderFactList } from './factList';
import { renderHeadline } from './headline';
import { renderCompactLetterhead } from './letterhead';
import { renderNotice } from './notice';
import { renderTemplate } from './renderTemplate';

const ANSWER_TEMPLATE = `
<div class="answer unbroken">
    <div class="row">
        <p class="question text">{{question}}</p>
        <p class="{{^isStatement}}value{{/isStatement}} {{#isBlank}}secondary{{/isBlank}}">
            <span class="text">{{answer}}</span>
        </p>
    </div>
    {{#flag}}
    <p class="flag">
        <strong>{{labels.form.flagged}}</strong> · {{reviewText}}
        {{#comment}}<br><span class="text">{{.}}</span>{{/comment}}
    </p>
    {{/flag}}
</div>`;

// The signature stays with the last answer, so that it is not alone on a page.
const FORM_TEMPLATE = `
<article>
    {{{letterheadHtml}}}{{{headlineHtml}}}{{{withdrawalHtml}}}{{{factsHtml}}}
    <section>{{{answersHtml}}}</section>
    <div class="unbroken">
        {{{lastAnswerHtml}}}
        <div class="signature-space">
            {{#signatureUri}}<img src="{{.}}" alt="">{{/signatureUri}}
        </div>
        <div class="signature row">
            <p>
                {{labels.form.signedBy}} <strong><bdi>{{signerName}}</bdi></strong>
                {{#signerRelationship}}({{.}}){{/signerRelationship}}
            </p>
            <p class="nowrap">{{signedTime}}</p>
        </div>
        {{^signatureUri}}<p class="caption">{{labels.signature.missingImage}}</p>{{/signatureUri}}
    </div>
</article>`;

function describeReview({ reviewedAt }: FormFlag, formatter: DateFormatter): string {
    return reviewedAt === null
        ? i18n.t('documents:form.notReviewed')
        : i18n.t('documents:form.reviewed', { time: formatter.formatDateTime(reviewedAt) });
}

function renderWithdrawal(withdrawal: ConsentWithdrawal, formatter: DateFormatter): string {
    const date = formatter.formatDate(withdrawal.withdrawalDate);
    const title = i18n.t('documents:form.withdrawn', { date });
    return renderNotice({ title, text: withdrawal.comment });
}

export function renderFormResponse(
    { client, formatter, letterhead }: DocumentContext,
    { title, questions, answers, flags, withdrawal, signature }: SignedFormResponse,
    signatureUri: string | null,
): string {
    const { signerName, signerRelationship, signedAt, utcOffsetMinutes } = signature;
    const rows = questions.map((question) => {
        const flag = flags.find(({ questionId }) => questionId === question.id);
        return renderTemplate(ANSWER_TEMPLATE, {
            question: question.text,
            answer: formatAnswer(question, answers, formatter),
            isStatement: question.type === 'statement',
            isBlank: isAnswerBlank(getAnswer(answers, question)),
            flag: flag && {
                reviewText: describeReview(flag, formatter),
                comment: flag.reviewComment,
            },
        });
    });
    return renderTemplate(FORM_TEMPLATE, {
        letterheadHtml: renderCompactLetterhead(letterhead),
        headlineHtml: renderHeadline({ text: title }),
        withdrawalHtml: withdrawal && renderWithdrawal(withdrawal, formatter),
        factsHtml: renderFactList(listIdentityFacts(client, formatter)),
        answersHtml: rows.slice(0, -1).join(''),
        lastAnswerHtml: rows.at(-1),
        signatureUri,
        signerName,
        signerRelationship,
        signedTime: formatter.formatDateTimeWithOffset(signedAt, utcOffsetMinutes),
    });
}
