const ONES = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
    fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

function spellInteger(value: number): string {
    if (value < 20) return ONES[value]!;
    if (value < 100) {
        const tens = TENS[Math.floor(value / 10) - 2]!;
        return value % 10 ? `${tens} ${ONES[value % 10]}` : tens;
    }
    const hundreds = `${spellInteger(Math.floor(value / 100))} hundred`;
    return value % 100 ? `${hundreds} and ${spellInteger(value % 100)}` : hundreds;
}

/** Two decimals, digit by digit. Words, because speech engines read "1.51" in many ways. */
export function spellDecimal(value: number): string {
    const hundredths = Math.round(value * 100);
    const whole = spellInteger(Math.floor(hundredths / 100));
    if (hundredths % 100 === 0) return whole;
    return `${whole} point ${ONES[Math.floor(hundredths / 10) % 10]} ${ONES[hundredths % 10]}`;
}
