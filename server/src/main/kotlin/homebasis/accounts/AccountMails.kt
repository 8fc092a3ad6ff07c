package homebasis.accounts

import homebasis.mail.Mail

private const val PRODUCT_NAME = "Home Cost Basis Tracker"
private const val UNREQUESTED_NOTICE = "If you did not ask for this, ignore this email. Nothing has changed."

enum class Purpose(val slug: String, val subject: String, val action: String) {
    SIGN_UP("sign-up", "Confirm your email address", "finish creating your account"),
    MAGIC_LINK("magic-link", "Your sign-in link", "sign in"),
    PASSWORD_RESET("password-reset", "Reset your password", "choose a new password"),
    EMAIL_CHANGE("email-change", "Confirm your new email address", "move your account to this address"),
}

fun buildVerificationMail(to: String, purpose: Purpose, publicUrl: String, proof: IssuedProof): Mail = buildMail(
    to,
    purpose.subject,
    "To ${purpose.action}, type this code into the app:",
    "Code: ${proof.code}",
    "Or open this link:\n$publicUrl/mail-link?purpose=${purpose.slug}&token=${proof.token}",
    "Either one works once, within $VERIFICATION_LIFETIME_MINUTES minutes. Do not share them with anyone.",
    UNREQUESTED_NOTICE,
)

fun buildAlreadyRegisteredMail(to: String, publicUrl: String): Mail = buildMail(
    to,
    "You already have an account",
    "Someone asked to use this address for an account, but it already has one.",
    "Sign in, or reset your password, here:\n$publicUrl/sign-in",
    UNREQUESTED_NOTICE,
)

fun buildNotRegisteredMail(to: String, purpose: Purpose, publicUrl: String): Mail = buildMail(
    to,
    "No account uses this address",
    "Someone asked to ${purpose.action} with this address, but it has no account.",
    "You may have signed up with another address. To create an account, go here:\n$publicUrl/sign-up",
    UNREQUESTED_NOTICE,
)

fun buildPasswordChangedMail(to: String, publicUrl: String): Mail = buildMail(
    to,
    "Your password was changed",
    "The password of your account was changed, and your other devices were signed out.",
    "If this was not you, reset your password now:\n$publicUrl/reset-password",
)

fun buildEmailChangedMail(to: String, newEmail: String): Mail = buildMail(
    to,
    "Your email address was changed",
    "Your account now uses $newEmail in place of this address.",
    "If this was not you, open Settings on a device that is still signed in, download everything, " +
        "and change your address and password.",
)

private fun buildMail(to: String, subject: String, vararg paragraphs: String): Mail =
    Mail(to, "$subject - $PRODUCT_NAME", paragraphs.joinToString("\n\n", postfix = "\n\n$PRODUCT_NAME\n"))
