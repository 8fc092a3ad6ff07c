package homebasis.mail

data class Mail(val to: String, val subject: String, val text: String)

interface Mailer {
    /** Returns false if the SMTP server rejects the recipient. Throws an ApiException if it is unavailable. */
    fun sendMail(mail: Mail): Boolean
}
