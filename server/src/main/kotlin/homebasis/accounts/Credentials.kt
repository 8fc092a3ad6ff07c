package homebasis.accounts

import com.fasterxml.jackson.databind.node.ObjectNode
import homebasis.http.invalid
import homebasis.http.text

private const val MAX_EMAIL_LENGTH = 254
private const val MIN_PASSWORD_LENGTH = 12
private const val MAX_PASSWORD_LENGTH = 128
private const val ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+"
private val EMAIL = Regex("""$ATOM(\.$ATOM)*@[a-z0-9][a-z0-9-]*(\.[a-z0-9][a-z0-9-]*)+""")

/** What a mail gives: the token in its link, or the code to type. */
sealed interface Proof {
    class Link(val token: String) : Proof

    class Code(val email: String, val code: String) : Proof
}

fun ObjectNode.email(field: String = "email"): String =
    text(field).trim().lowercase().takeIf { it.length <= MAX_EMAIL_LENGTH && EMAIL.matches(it) }
        ?: throw invalid(field, "Enter an email address, like name@example.com.")

fun ObjectNode.newPassword(field: String = "password"): String =
    text(field).takeIf { it.length >= MIN_PASSWORD_LENGTH && it.codePointCount(0, it.length) <= MAX_PASSWORD_LENGTH }
        ?: throw invalid(field, "Use $MIN_PASSWORD_LENGTH to $MAX_PASSWORD_LENGTH characters for the password.")

fun ObjectNode.proof(): Proof =
    if (has("token")) Proof.Link(text("token")) else Proof.Code(email(), text("code").filter(Char::isLetterOrDigit))
