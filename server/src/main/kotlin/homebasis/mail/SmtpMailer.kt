package homebasis.mail

import homebasis.http.ApiException
import homebasis.http.describeCauses
import homebasis.settings.SmtpSettings
import io.micronaut.http.HttpStatus
import jakarta.mail.Message
import jakarta.mail.MessagingException
import jakarta.mail.SendFailedException
import jakarta.mail.Session
import jakarta.mail.Transport
import jakarta.mail.internet.InternetAddress
import jakarta.mail.internet.MimeMessage
import org.slf4j.LoggerFactory

private const val TIMEOUT_MS = 8_000

class SmtpMailer(private val settings: SmtpSettings) : Mailer {
    private val log = LoggerFactory.getLogger(javaClass)
    private val server = settings.server
    private val implicitTls = server.scheme == "smtps"
    private val startTls = settings.requireTls && !implicitTls

    private val session = Session.getInstance(
        mapOf(
            "mail.from" to settings.from.address,
            "mail.smtp.host" to server.host,
            "mail.smtp.port" to (server.port ?: if (implicitTls) 465 else 587),
            "mail.smtp.ssl.enable" to implicitTls,
            "mail.smtp.ssl.checkserveridentity" to true,
            "mail.smtp.starttls.enable" to startTls,
            "mail.smtp.starttls.required" to startTls,
            "mail.smtp.connectiontimeout" to TIMEOUT_MS,
            "mail.smtp.timeout" to TIMEOUT_MS,
        ).mapValues { it.value.toString() }.toProperties(),
    )

    override fun sendMail(mail: Mail): Boolean {
        val message = MimeMessage(session).apply {
            setFrom(settings.from)
            setRecipient(Message.RecipientType.TO, InternetAddress(mail.to))
            setSubject(mail.subject, "UTF-8")
            setText(mail.text, "UTF-8")
            setHeader("Auto-Submitted", "auto-generated")
        }
        try {
            Transport.send(message, server.user, server.password)
            return true
        } catch (exception: MessagingException) {
            log.warn("Delivery to SMTP_URL failed (STARTTLS required: {}): {}", startTls, exception.describeCauses())
            if (exception is SendFailedException && !exception.invalidAddresses.isNullOrEmpty()) return false
            val userMessage = "The email could not be sent. Try again in a few minutes."
            throw ApiException(HttpStatus.SERVICE_UNAVAILABLE, "mail_unavailable", userMessage)
        }
    }
}
