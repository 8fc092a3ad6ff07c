package homebasis.accounts

import com.fasterxml.jackson.databind.node.ObjectNode
import homebasis.http.InvalidFieldException
import homebasis.http.requireText

private const val MAX_EMAIL_LENGTH = 254
private const val MIN_PASSWORD_LENGTH = 12
private const val MAX_PASSWORD_LENGTH = 128
private const val ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+"
private val EMAIL = Regex("""$ATOM(\.$ATOM)*@[a-z0-9][a-z0-9-]*(\.[a-z0-9][a-z0-9-]*)+""")

/** Proof of access to a mailbox: the token in a mail's link, or its code. */
sealed interface VerificationProof {
    class Link(val token: String) : VerificationProof

    class Code(val email: String, val code: String) : VerificationProof
}

fun ObjectNode.requireEmail(field: String = "email"): String =
    requireText(field).trim().lowercase().takeIf { it.length <= MAX_EMAIL_LENGTH && EMAIL.matches(it) }
        ?: throw InvalidFieldException(field, "Enter an email address, like name@example.com.")

fun ObjectNode.requireNewPassword(field: String = "password"): String {
    val password = requireText(field)
    if (password.codePoints().count() !in MIN_PASSWORD_LENGTH..MAX_PASSWORD_LENGTH) {
        val message = "Use $MIN_PASSWORD_LENGTH to $MAX_PASSWORD_LENGTH characters for the password."
        throw InvalidFieldException(field, message)
    }
    return password
}

fun ObjectNode.requireProof(): VerificationProof = when {
    has("token") -> VerificationProof.Link(requireText("token"))
    else -> VerificationProof.Code(requireEmail(), requireText("code").filter(Char::isLetterOrDigit))
}
