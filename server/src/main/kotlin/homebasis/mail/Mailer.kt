package homebasis.mail

data class Mail(val to: String, val subject: String, val text: String)

interface Mailer {
    /** True once a mail server has taken the mail, false if it rejects the address. An outage throws a refusal. */
    fun send(mail: Mail): Boolean
}
