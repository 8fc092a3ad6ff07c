package homebasis.accounts

import homebasis.mail.Mail

private const val PRODUCT = "Home Cost Basis Tracker"
private const val IF_NOT_YOU = "If you did not ask for this, ignore this email. Nothing has changed."

enum class Purpose(val slug: String, val subject: String, val action: String) {
    SIGN_UP("sign-up", "Confirm your email address", "finish creating your account"),
    MAGIC_LINK("magic-link", "Your sign-in link", "sign in"),
    PASSWORD_RESET("password-reset", "Reset your password", "choose a new password"),
    EMAIL_CHANGE("email-change", "Confirm your new email address", "move your account to this address"),
}

fun proofMail(to: String, purpose: Purpose, publicUrl: String, token: String, code: String): Mail = mail(
    to,
    purpose.subject,
    "To ${purpose.action}, type this code into the app:",
    "Code: $code",
    "Or open this link:\n$publicUrl/mail-link?purpose=${purpose.slug}&token=$token",
    "Either one works once, within $PROOF_MINUTES minutes. Do not share them with anyone.",
    IF_NOT_YOU,
)

fun alreadyRegisteredMail(to: String, publicUrl: String): Mail = mail(
    to,
    "You already have an account",
    "Someone asked to use this address for an account, but it already has one.",
    "Sign in, or reset your password, here:\n$publicUrl/sign-in",
    IF_NOT_YOU,
)

fun notRegisteredMail(to: String, purpose: Purpose, publicUrl: String): Mail = mail(
    to,
    "No account uses this address",
    "Someone asked to ${purpose.action} with this address, but it has no account.",
    "You may have signed up with another address. To create an account, go here:\n$publicUrl/sign-up",
    IF_NOT_YOU,
)

fun passwordChangedMail(to: String, publicUrl: String): Mail = mail(
    to,
    "Your password was changed",
    "The password of your account was changed, and your other devices were signed out.",
    "If this was not you, reset your password now:\n$publicUrl/reset-password",
)

fun emailChangedMail(to: String, newEmail: String): Mail = mail(
    to,
    "Your email address was changed",
    "Your account now uses $newEmail in place of this address.",
    "If this was not you, open Settings on a device that is still signed in, download everything, " +
        "and change your address and password.",
)

private fun mail(to: String, subject: String, vararg paragraphs: String): Mail =
    Mail(to, "$subject - $PRODUCT", paragraphs.joinToString("\n\n", postfix = "\n\n$PRODUCT\n"))
